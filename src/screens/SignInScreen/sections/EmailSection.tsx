import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {emailSchema} from '@/account/formSchemas';
import StorefrontIllustration from '@/assets/illustrations/storefront.svg';
import Button from '@/components/Button';
import ControlledTextField from '@/components/form/ControlledTextField';
import {emailInputProps} from '@/components/form/emailInputProps';
import FormIntro from '@/components/form/FormIntro';
import FormScrollView from '@/components/form/FormScrollView';
import {showSubmitError} from '@/components/form/showSubmitError';
import SubmitBar from '@/components/form/SubmitBar';
import {useFormResolver} from '@/components/form/useFormResolver';
import {type SentCode, useEmailCode} from '@/hooks/useEmailCode';

const emailFormSchema = z.object({email: emailSchema});

interface EmailSectionProps {
  initialEmail: string;
  onCodeSent: (sentCode: SentCode) => void;
  onUsePassword: (email: string) => void;
}

export default function EmailSection({
  initialEmail,
  onCodeSent,
  onUsePassword,
}: EmailSectionProps): ReactElement {
  const {t} = useTranslation();
  const emailCode = useEmailCode('signIn');
  const form = useForm({
    resolver: useFormResolver(emailFormSchema),
    defaultValues: {email: initialEmail},
  });

  const sendCode = (): void =>
    void form.handleSubmit(({email}) =>
      emailCode.mutate(email, {
        onSuccess: onCodeSent,
        onError: error => showSubmitError(t, form, error),
      }),
    )();

  return (
    <>
      <FormScrollView>
        <FormIntro
          illustration={StorefrontIllustration}
          title={t('auth.email.title')}
          description={t('auth.email.description')}
        />
        <ControlledTextField
          {...emailInputProps}
          control={form.control}
          name="email"
          label={t('auth.email.label')}
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={sendCode}
        />
        <Button
          variant="link"
          label={t('auth.email.usePassword')}
          onPress={() => onUsePassword(form.getValues('email'))}
        />
      </FormScrollView>
      <SubmitBar
        label={t('auth.email.submit')}
        error={form.formState.errors.root?.message}
        isLoading={emailCode.isPending}
        onPress={sendCode}
      />
    </>
  );
}
