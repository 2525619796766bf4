import {useAtomValue} from 'jotai';
import {useEffect} from 'react';

import {useAdapters} from '@/adapters/AdaptersContext';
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

  useEffect(() => {
    const timeZone = locale.getTimeZone();
    const update = getDeviceUpdate(profile, {language, timeZone, origin});
    if (update !== null && isOnline && isForeground) {
      updateProfile(update);
    }
  }, [
    isForeground,
    isOnline,
    language,
    locale,
    origin,
    profile,
    updateProfile,
  ]);
}
