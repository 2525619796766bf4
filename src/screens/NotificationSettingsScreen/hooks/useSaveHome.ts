import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import type {Coordinates} from '@/adapters/types';
import {getErrorMessage} from '@/api/errors';
import {useUpdateProfile} from '@/hooks/useUpdateProfile';
import {showToast} from '@/utils/showToast';

/** Saves the home origin and tells the user the outcome. */
export function useSaveHome(): UseMutationResult<unknown, Error, Coordinates> {
  const {t} = useTranslation();
  const {mutateAsync: updateProfile} = useUpdateProfile();
  return useMutation({
    mutationFn: ({lat, lng}) => updateProfile({homeLat: lat, homeLng: lng}),
    onSuccess: () => showToast(t('notifications.settings.homeSaved')),
    onError: error => showToast(getErrorMessage(t, error)),
  });
}
