import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApi} from '@/api/ApiContext';
import {markNoticeFilled} from '@/api/generated/api';
import {storeNotice} from '@/realtime/noticeCache';
import {invalidateServerQueries} from '@/realtime/updateQueries';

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
  const api = useApi();
  const queryClient = useQueryClient();
  return (
    <MutationSheet
      {...sheetProps}
      title={t('claims.markFilled.title')}
      description={t('claims.markFilled.description')}
      confirmLabel={t('claims.markFilled.confirm')}
      successMessage={t('claims.markFilled.done')}
      onConfirm={async () => {
        storeNotice(queryClient, await markNoticeFilled(noticeId, api));
        // The claim list and the map hold their own copies.
        invalidateServerQueries(queryClient);
      }}
    />
  );
}
