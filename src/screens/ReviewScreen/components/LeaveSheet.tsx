import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Sheet, {type SheetControlProps} from '@/modals/Sheet';

interface LeaveSheetProps extends SheetControlProps {
  onKeep: () => void;
  onDiscard: () => void;
}

export default function LeaveSheet({
  onKeep,
  onDiscard,
  ...sheetProps
}: LeaveSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('review.leave.title')}>
      <View className="gap-2 px-5">
        <AppText color="secondary" className="mb-3">
          {t('review.leave.description')}
        </AppText>
        <Button label={t('review.leave.keep')} onPress={onKeep} />
        <Button
          variant="secondary"
          label={t('common.discard.confirm')}
          onPress={onDiscard}
        />
        <Button
          variant="plain"
          label={t('common.discard.cancel')}
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}
