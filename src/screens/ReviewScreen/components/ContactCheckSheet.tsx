import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Sheet, {type SheetControlProps} from '@/modals/Sheet';
import type {Draft} from '@/offline/types';

interface ContactCheckSheetProps extends SheetControlProps {
  draft: Draft;
  onConfirm: () => void;
}

/** Shows contacts that were filled in while the user was busy with other fields. */
export default function ContactCheckSheet({
  draft: {values},
  onConfirm,
  ...sheetProps
}: ContactCheckSheetProps): ReactElement {
  const {t} = useTranslation();
  const contacts = new Set(
    [...values.phones, ...values.emails].filter(Boolean),
  );
  return (
    <Sheet {...sheetProps} title={t('review.contactCheck.title')}>
      <View className="gap-2 px-5">
        <AppText color="secondary">
          {t('review.contactCheck.description')}
        </AppText>
        <View className="mb-3 mt-1 gap-2 rounded-card bg-surface p-4">
          {[...contacts].map(contact => (
            <AppText key={contact} variant="heading">
              {contact}
            </AppText>
          ))}
        </View>
        <Button label={t('review.contactCheck.confirm')} onPress={onConfirm} />
        <Button
          variant="secondary"
          label={t('review.contactCheck.edit')}
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}
