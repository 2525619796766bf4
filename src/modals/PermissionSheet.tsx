import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAdapters} from '@/adapters/AdaptersContext';
import type {PermissionName} from '@/adapters/types';

import ConfirmSheet from './ConfirmSheet';
import type {SheetControlProps} from './Sheet';

interface PermissionSheetProps extends SheetControlProps {
  name: PermissionName;
  /** Replaces the general explanation. */
  description?: string;
}

/** Explains a blocked permission and leads to the system settings. */
export default function PermissionSheet({
  name,
  description,
  ...sheetProps
}: PermissionSheetProps): ReactElement {
  const {t} = useTranslation();
  const {permissions} = useAdapters();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t(`common.permission.${name}.title`)}
      description={description ?? t(`common.permission.${name}.description`)}
      confirmLabel={t('common.permission.openSettings')}
      cancelLabel={t('common.notNow')}
      onConfirm={() => {
        sheetProps.onClose();
        void permissions.openSettings();
      }}
    />
  );
}
