import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useStore} from 'jotai';
import {useTranslation} from 'react-i18next';

import {
  deletionUserIdAtom,
  endRevokedSessionAtom,
} from '@/account/deletionAtoms';
import {useApi} from '@/api/ApiContext';
import {isTransientError} from '@/api/errors';
import {deleteAccount} from '@/api/generated/api';
import {userIdAtom} from '@/atoms/session';
import {showToast} from '@/utils/showToast';

/** Ending the session also clears the query cache and closes the signed-in screens. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const {t} = useTranslation();
  const api = useApi();
  const store = useStore();
  return useMutation({
    mutationFn: async () => {
      store.set(deletionUserIdAtom, store.get(userIdAtom));
      await deleteAccount(api);
      await store.set(endRevokedSessionAtom);
    },
    onError: error => {
      if (!isTransientError(error)) {
        store.set(deletionUserIdAtom, null);
      }
    },
    onSuccess: () => showToast(t('settings.deleteAccount.done')),
  });
}
