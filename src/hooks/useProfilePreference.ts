import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '@/api/errors';
import type {Profile} from '@/api/generated/api';
import {showToast} from '@/utils/showToast';

import {useUpdateProfile} from './useUpdateProfile';

type Preferences = Pick<
  Profile,
  'notifyRadiusKm' | 'pushNearby' | 'pushReplies'
>;

/** A new value shows at once, and reverts with a message when it cannot be saved. */
export function useProfilePreference<Key extends keyof Preferences>(
  profile: Preferences,
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const {t} = useTranslation();
  const {mutate, isPending, variables} = useUpdateProfile();
  const shownPreferences: Preferences = isPending
    ? {...profile, ...variables}
    : profile;
  return [
    shownPreferences[key],
    value =>
      mutate(
        {[key]: value},
        {onError: error => showToast(getErrorMessage(t, error))},
      ),
  ];
}
