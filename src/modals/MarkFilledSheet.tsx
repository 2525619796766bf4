import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useMarkNoticeFilled} from '@/hooks/useMarkNoticeFilled';

import MutationSheet from './MutationSheet';
import type {SheetControlProps} from './Sheet';

interface MarkFilledSheetProps extends SheetControlProps {
  noticeId: string;
}

export default function MarkFilledSheet({
  noticeId,
  ...sheetProps
}: MarkFilledSheetProps): ReactElement {
  const {t} = useTranslation();
  const markNoticeFilled = useMarkNoticeFilled(noticeId);
  return (
    <MutationSheet
      {...sheetProps}
      title={t('claims.markFilled.title')}
      description={t('claims.markFilled.description')}
      confirmLabel={t('claims.markFilled.confirm')}
      successMessage={t('claims.markFilled.done')}
      onConfirm={markNoticeFilled}
    />
  );
}
