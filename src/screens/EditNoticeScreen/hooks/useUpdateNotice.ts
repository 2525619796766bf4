import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useAdapters} from '@/adapters/AdaptersContext';
import {useApi} from '@/api/ApiContext';
import {
  type Notice,
  type NoticeUpdate,
  updateNotice,
} from '@/api/generated/api';
import {storeNotice} from '@/realtime/noticeCache';
import {showToast} from '@/utils/showToast';

export function useUpdateNotice(
  noticeId: string,
): UseMutationResult<Notice, Error, NoticeUpdate> {
  const {t} = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const {locale} = useAdapters();
  return useMutation({
    mutationFn: update =>
      updateNotice(noticeId, {...update, region: locale.getRegion()}, api),
    onSuccess: notice => {
      storeNotice(queryClient, notice);
      showToast(t('review.edit.saved'));
    },
  });
}
