import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {type ReactElement, useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  createNoticeBodyEmailsMax,
  createNoticeBodyPhonesMax,
} from '@/api/generated/validators';
import AppText from '@/components/AppText';
import FieldLabel from '@/components/form/FieldLabel';
import TextField from '@/components/form/TextField';
import {
  type FocusHandle,
  useDeferredFocus,
} from '@/components/form/useDeferredFocus';
import IconButton from '@/components/IconButton';
import Touchable from '@/components/Touchable';
import {color} from '@/constant/theme';

import type {NoticeControl} from './useNoticeForm';

const contactKinds = {
  phones: {icon: Phone, inputMode: 'tel', maxCount: createNoticeBodyPhonesMax},
  emails: {icon: Mail, inputMode: 'email', maxCount: createNoticeBodyEmailsMax},
} as const;

interface ContactFieldsProps {
  control: NoticeControl;
  name: keyof typeof contactKinds;
}

/** The phone numbers or the e-mail addresses. There is always one row to type in. */
export default function ContactFields({
  control,
  name,
}: ContactFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {field, formState} = useController({control, name});
  const [addedIndex, setAddedIndex] = useState<number>();
  const invalidRowRef = useRef<FocusHandle>(null);
  useDeferredFocus(field.ref, () => invalidRowRef.current?.focus());
  const {icon, inputMode, maxCount} = contactKinds[name];
  const rows = field.value.length === 0 ? [''] : field.value;
  const label = t(`review.form.${name}.label`);
  const canAddRow = rows.length < maxCount && !rows.includes('');

  // A new row is not called incomplete while it is first being typed.
  const errors = rows.map((_, index) =>
    index === addedIndex && !formState.isSubmitted
      ? undefined
      : formState.errors[name]?.[index]?.message,
  );

  return (
    <View className="-mt-4 gap-1.5 pt-4">
      <FieldLabel label={label} />
      {rows.map((text, index) => (
        <TextField
          key={index}
          ref={index === errors.findIndex(Boolean) ? invalidRowRef : undefined}
          label={index === 0 ? label : `${label} ${index + 1}`}
          isLabelHidden
          icon={icon}
          inputMode={inputMode}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          autoFocus={index === addedIndex}
          placeholder={t('review.form.optional')}
          value={text}
          error={errors[index]}
          onChangeText={nextText =>
            field.onChange(
              rows.map((row, rowIndex) =>
                rowIndex === index ? nextText : row,
              ),
            )
          }
          onBlur={() => {
            setAddedIndex(added => (added === index ? undefined : added));
            field.onBlur();
          }}
          trailing={
            (text !== '' || rows.length > 1) && (
              <IconButton
                icon={X}
                iconColor="secondary"
                label={t('review.form.removeContact', {
                  contact: text || label,
                })}
                onPress={() =>
                  field.onChange(
                    rows.filter((_, rowIndex) => rowIndex !== index),
                  )
                }
              />
            )
          }
        />
      ))}
      {canAddRow && (
        <Touchable
          aria-label={t(`review.form.${name}.add`)}
          className="absolute right-0 top-0 min-h-11 flex-row items-center gap-1 pl-3 pt-1.5"
          onPress={() => {
            setAddedIndex(rows.length);
            field.onChange([...rows, '']);
          }}>
          <Plus size={16} color={color.brand} />
          <AppText variant="caption" color="brand" className="font-semibold">
            {t('review.form.addContact')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
