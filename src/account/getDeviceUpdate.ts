import type {Coordinates} from '@/adapters/types';
import type {Language, Profile, ProfileUpdate} from '@/api/generated/api';

interface DeviceState {
  language: Language;
  timeZone: string;
  origin: Coordinates | null;
}

/** What `profile` lacks of the device's state; null when it is up to date. */
export function getDeviceUpdate(
  profile: Profile,
  {language, timeZone, origin}: DeviceState,
): ProfileUpdate | null {
  const update: ProfileUpdate = {
    ...(profile.language !== language && {language}),
    ...(profile.timeZone !== timeZone && {timeZone}),
    ...(profile.homeLat === null &&
      origin !== null && {homeLat: origin.lat, homeLng: origin.lng}),
  };
  return Object.keys(update).length > 0 ? update : null;
}
