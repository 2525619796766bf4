import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import FieldError from '@/components/form/FieldError';

import Sheet, {type SheetControlProps} from './Sheet';

interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Why the last attempt failed. */
  error?: string;
}

export default function ConfirmSheet({
  description,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  error,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <View className="gap-2 px-5">
        <AppText color="secondary" className="mb-3">
          {description}
        </AppText>
        <FieldError message={error} />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}
