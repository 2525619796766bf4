import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {PublicProfile} from '@/api/generated/api';
import {useBlockUser} from '@/hooks/useBlockUser';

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
  const blockUser = useBlockUser(user.id);
  const name = user.displayName ?? t('common.unnamedUser');
  return (
    <MutationSheet
      {...sheetProps}
      title={t('reports.block.title', {name})}
      description={t('reports.block.description')}
      confirmLabel={t('reports.block.confirm')}
      successMessage={t('reports.block.done', {name})}
      isDestructive
      onConfirm={blockUser}
      onSuccess={onBlocked}
    />
  );
}
