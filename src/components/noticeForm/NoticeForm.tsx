import {type ReactElement, type ReactNode, useRef} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';

import ActionBar from '@/components/ActionBar';
import ControlledTextField from '@/components/form/ControlledTextField';
import FieldError from '@/components/form/FieldError';
import FormScrollView from '@/components/form/FormScrollView';

import CategoryField from './CategoryField';
import ContactFields from './ContactFields';
import PositionField from './PositionField';
import type {NoticeControl} from './useNoticeForm';

const SCROLL_MARGIN = 12;

interface NoticeFormProps {
  control: NoticeControl;
  header: ReactNode;
  /** The content of the action bar. */
  footer: ReactNode;
  isPositionUncertain?: boolean;
}

/** The fields of a notice, shared by Review and by editing. */
export default function NoticeForm({
  control,
  header,
  footer,
  isPositionUncertain = false,
}: NoticeFormProps): ReactElement {
  const {t} = useTranslation();
  const {errors} = useFormState({control});
  const scrollRef = useRef<ScrollView>(null);
  const scrollToOffset = (offsetY: number): void =>
    scrollRef.current?.scrollTo({y: offsetY - SCROLL_MARGIN});

  return (
    <>
      <FormScrollView ref={scrollRef}>
        {header}
        <ControlledTextField
          control={control}
          name="title"
          label={t('review.form.title')}
          placeholder={t('review.form.titlePlaceholder')}
        />
        <ContactFields control={control} name="phones" />
        <ContactFields control={control} name="emails" />
        <CategoryField control={control} onScrollTo={scrollToOffset} />
        <PositionField
          control={control}
          isUncertain={isPositionUncertain}
          onScrollTo={scrollToOffset}
        />
        <ControlledTextField
          control={control}
          name="businessName"
          label={t('review.form.businessName')}
          placeholder={t('review.form.optional')}
          autoCapitalize="words"
        />
        <ControlledTextField
          control={control}
          name="body"
          label={t('review.form.body')}
          placeholder={t('review.form.optional')}
          multiline
        />
      </FormScrollView>
      <ActionBar>
        <FieldError message={errors.root?.message} />
        {footer}
      </ActionBar>
    </>
  );
}
