import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDeleteNotice} from '@/hooks/useDeleteNotice';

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
  const deleteNotice = useDeleteNotice(noticeId);
  return (
    <MutationSheet
      {...sheetProps}
      title={t('profile.deleteSign.title')}
      description={t('profile.deleteSign.description')}
      confirmLabel={t('common.delete')}
      successMessage={t('profile.deleteSign.done')}
      isDestructive
      onConfirm={deleteNotice}
      onSuccess={onDeleted}
    />
  );
}
