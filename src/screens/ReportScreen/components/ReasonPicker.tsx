import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ReportReason} from '@/api/generated/api';
import AppText from '@/components/AppText';
import Touchable from '@/components/Touchable';
import {mergeClassNames} from '@/utils/mergeClassNames';

interface ReasonPickerProps {
  value: ReportReason | undefined;
  onChange: (reason: ReportReason) => void;
}

export default function ReasonPicker({
  value,
  onChange,
}: ReasonPickerProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="gap-2">
      <AppText role="heading" variant="title">
        {t('reports.question')}
      </AppText>
      <View
        role="radiogroup"
        aria-label={t('reports.question')}
        className="gap-2 pt-1">
        {Object.values(ReportReason).map(reason => (
          <Touchable
            key={reason}
            role="radio"
            aria-checked={reason === value}
            onPress={() => onChange(reason)}
            className={mergeClassNames(
              'min-h-12 flex-row items-center gap-3 rounded-input border border-border px-3.5 py-2',
              reason === value && 'border-brand bg-brand-tint',
            )}>
            <View
              className={mergeClassNames(
                'size-5 rounded-full border-2 border-tertiary bg-white',
                reason === value && 'border-[6px] border-brand',
              )}
            />
            <AppText className="flex-1">
              {t(`reports.reason.${reason}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
