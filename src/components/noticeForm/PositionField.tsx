import {useAtomValue} from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {originAtom} from '@/atoms/origin';
import Badge from '@/components/Badge';
import FieldError from '@/components/form/FieldError';
import FieldLabel from '@/components/form/FieldLabel';
import PinPickerMap from '@/components/maps/PinPickerMap';

import ScrollTarget from './ScrollTarget';
import type {NoticeControl} from './useNoticeForm';

interface PositionFieldProps {
  control: NoticeControl;
  isUncertain: boolean;
  onScrollTo: (offsetY: number) => void;
}

export default function PositionField({
  control,
  isUncertain,
  onScrollTo,
}: PositionFieldProps): ReactElement {
  const {t} = useTranslation();
  const origin = useAtomValue(originAtom);
  const category = useWatch({control, name: 'category'});
  const {field, fieldState} = useController({
    control,
    name: 'position',
    // The pin decides the country of a national phone number.
    rules: {deps: ['phones']},
  });
  return (
    <ScrollTarget ref={field.ref} onScrollTo={onScrollTo}>
      <FieldLabel
        label={t(field.value ? 'review.form.pin' : 'review.form.pinMissing')}
      />
      {isUncertain && (
        <Badge
          tone="uncertain"
          icon={TriangleAlert}
          label={t('review.form.pinUncertain')}
          className="gap-2 py-2"
        />
      )}
      <FieldError message={fieldState.error?.message} />
      <PinPickerMap
        value={field.value}
        fallbackCenter={origin}
        category={category}
        onChange={field.onChange}
        hasError={fieldState.invalid}
      />
    </ScrollTarget>
  );
}
