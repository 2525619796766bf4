import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useApi} from '@/api/ApiContext';
import {getErrorMessage} from '@/api/errors';
import {unblockUser} from '@/api/generated/api';
import {invalidateServerQueries} from '@/realtime/updateQueries';
import {showToast} from '@/utils/showToast';

export function useUnblockUser(
  userId: string,
  name: string,
): UseMutationResult<void, Error, void> {
  const {t} = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unblockUser(userId, api),
    onSuccess: () => {
      invalidateServerQueries(queryClient);
      showToast(t('settings.blocked.done', {name}));
    },
    onError: error => showToast(getErrorMessage(t, error)),
  });
}
