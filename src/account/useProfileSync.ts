import {useAtomValue} from 'jotai';
import {useEffect, useState} from 'react';

import {useAdapters} from '@/adapters/AdaptersContext';
import {ApiError} from '@/api/errors';
import type {Profile} from '@/api/generated/api';
import {originAtom} from '@/atoms/origin';
import {languageAtom} from '@/atoms/preferences';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useUpdateProfile} from '@/hooks/useUpdateProfile';

import {getDeviceUpdate} from './getDeviceUpdate';

/** A failed update is sent again on the next reconnect or return to the foreground. */
export function useProfileSync(profile: Profile): void {
  const {locale} = useAdapters();
  const language = useAtomValue(languageAtom);
  const origin = useAtomValue(originAtom);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const {mutate: updateProfile} = useUpdateProfile();
  // Android can report a zone that is no IANA name, such as GMT+01:00.
  const [refusedTimeZone, setRefusedTimeZone] = useState<string | null>(null);

  useEffect(() => {
    const deviceTimeZone = locale.getTimeZone();
    const timeZone =
      deviceTimeZone === refusedTimeZone ? profile.timeZone : deviceTimeZone;
    const update = getDeviceUpdate(profile, {language, timeZone, origin});
    if (update !== null && isOnline && isForeground) {
      updateProfile(update, {
        onError: error => {
          if (error instanceof ApiError && 'timeZone' in error.fieldErrors) {
            setRefusedTimeZone(timeZone);
          }
        },
      });
    }
  }, [
    isForeground,
    isOnline,
    language,
    locale,
    origin,
    profile,
    refusedTimeZone,
    updateProfile,
  ]);
}
