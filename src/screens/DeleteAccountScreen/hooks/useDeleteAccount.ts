import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useStore} from 'jotai';
import {useTranslation} from 'react-i18next';

import {
  deletionRequestAtom,
  endRevokedSessionAtom,
} from '@/account/deletionAtoms';
import {useApi} from '@/api/ApiContext';
import {isTransientError} from '@/api/errors';
import {deleteAccount} from '@/api/generated/api';
import {userIdAtom} from '@/atoms/session';
import {clearAccountOutboxAtom} from '@/offline/outboxAtoms';
import {showToast} from '@/utils/showToast';

/** Ending the session also clears the query cache and closes the signed-in screens. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const {t} = useTranslation();
  const api = useApi();
  const store = useStore();
  return useMutation({
    mutationFn: async () => {
      const userId = store.get(userIdAtom);
      store.set(deletionRequestAtom, {userId, sentAt: Date.now()});
      await deleteAccount(api);
      if (userId !== null) {
        store.set(clearAccountOutboxAtom, userId);
      }
      await store.set(endRevokedSessionAtom);
    },
    onError: error => {
      if (!isTransientError(error)) {
        store.set(deletionRequestAtom, null);
      }
    },
    onSuccess: () => showToast(t('settings.deleteAccount.done')),
  });
}
