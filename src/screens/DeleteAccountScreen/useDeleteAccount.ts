import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useStore} from 'jotai';
import {useTranslation} from 'react-i18next';

import {useApi} from '@/api/ApiContext';
import {deleteAccount} from '@/api/generated/api';
import {endSessionAtom} from '@/atoms/session';
import {clearAccountOutboxAtom} from '@/offline/outboxAtoms';
import {showToast} from '@/utils/showToast';

/** Ending the session also clears the query cache and closes the signed-in screens. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const {t} = useTranslation();
  const api = useApi();
  const store = useStore();
  return useMutation({
    mutationFn: async () => {
      const {id} = await deleteAccount(api);
      store.set(clearAccountOutboxAtom, id);
      await store.set(endSessionAtom);
    },
    onSuccess: () => showToast(t('settings.deleteAccount.done')),
  });
}
