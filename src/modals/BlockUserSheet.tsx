import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {hideLeaderboardName} from '@/account/hideLeaderboardName';
import {useApi} from '@/api/ApiContext';
import {blockUser, type PublicProfile} from '@/api/generated/api';
import {purgeBlockedUser} from '@/realtime/purgeBlockedUser';

import MutationSheet from './MutationSheet';
import type {SheetControlProps} from './Sheet';

interface BlockUserSheetProps extends SheetControlProps {
  user: Pick<PublicProfile, 'id' | 'displayName'>;
  onBlocked?: () => void;
}

export default function BlockUserSheet({
  user,
  onBlocked,
  ...sheetProps
}: BlockUserSheetProps): ReactElement {
  const {t} = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const name = user.displayName ?? t('common.unnamedUser');
  return (
    <MutationSheet
      {...sheetProps}
      title={t('reports.block.title', {name})}
      description={t('reports.block.description')}
      confirmLabel={t('reports.block.confirm')}
      successMessage={t('reports.block.done', {name})}
      isDestructive
      onConfirm={async () => {
        await blockUser(user.id, api);
        hideLeaderboardName(queryClient, user.id);
        purgeBlockedUser(queryClient, user.id);
      }}
      onSuccess={onBlocked}
    />
  );
}
