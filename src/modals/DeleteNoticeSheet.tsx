import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApi} from '@/api/ApiContext';
import {deleteNotice} from '@/api/generated/api';
import {removeNotice} from '@/realtime/noticeCache';
import {invalidateServerQueries} from '@/realtime/updateQueries';

import MutationSheet from './MutationSheet';
import type {SheetControlProps} from './Sheet';

interface DeleteNoticeSheetProps extends SheetControlProps {
  noticeId: string;
  onDeleted?: () => void;
}

export default function DeleteNoticeSheet({
  noticeId,
  onDeleted,
  ...sheetProps
}: DeleteNoticeSheetProps): ReactElement {
  const {t} = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  return (
    <MutationSheet
      {...sheetProps}
      title={t('profile.deleteSign.title')}
      description={t('profile.deleteSign.description')}
      confirmLabel={t('common.delete')}
      successMessage={t('profile.deleteSign.done')}
      isDestructive
      onConfirm={async () => {
        await deleteNotice(noticeId, api);
        removeNotice(queryClient, noticeId);
        // XP, notifications and the map change too.
        invalidateServerQueries(queryClient);
      }}
      onSuccess={onDeleted}
    />
  );
}
