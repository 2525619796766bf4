import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {emailSchema} from '@/account/formSchemas';
import {getErrorMessage, hasErrorCode} from '@/api/errors';
import type {PasswordCredentials} from '@/api/generated/api';
import {verifyPasswordBody} from '@/api/generated/validators';
import ShieldIllustration from '@/assets/illustrations/shield.svg';
import Button from '@/components/Button';
import ControlledTextField from '@/components/form/ControlledTextField';
import {emailInputProps} from '@/components/form/emailInputProps';
import FormIntro from '@/components/form/FormIntro';
import FormScrollView from '@/components/form/FormScrollView';
import PasswordField from '@/components/form/PasswordField';
import {showSubmitError} from '@/components/form/showSubmitError';
import SubmitBar from '@/components/form/SubmitBar';
import {useFormResolver} from '@/components/form/useFormResolver';
import {type SentCode, useEmailCode} from '@/hooks/useEmailCode';

const passwordFormSchema = verifyPasswordBody.extend({email: emailSchema});

interface PasswordSectionProps {
  initialEmail: string;
  onSubmit: (credentials: PasswordCredentials) => Promise<void>;
  /** The user forgot the password and was mailed a code. */
  onCodeSent: (sentCode: SentCode) => void;
}

export default function PasswordSection({
  initialEmail,
  onSubmit,
  onCodeSent,
}: PasswordSectionProps): ReactElement {
  const {t} = useTranslation();
  const emailCode = useEmailCode('signIn');
  const form = useForm({
    resolver: useFormResolver(passwordFormSchema),
    defaultValues: {email: initialEmail, password: ''},
  });
  const {errors, isSubmitting} = form.formState;

  function showError(error: unknown): void {
    if (hasErrorCode(error, 'invalidCredentials')) {
      form.setError('password', {message: getErrorMessage(t, error)});
    } else {
      showSubmitError(t, form, error);
    }
  }

  const submitPassword = (): void =>
    void form.handleSubmit(credentials =>
      onSubmit(credentials).catch(showError),
    )();

  async function sendCode(): Promise<void> {
    if (await form.trigger('email', {shouldFocus: true})) {
      emailCode.mutate(emailSchema.parse(form.getValues('email')), {
        onSuccess: onCodeSent,
        onError: showError,
      });
    }
  }

  return (
    <>
      <FormScrollView>
        <FormIntro
          illustration={ShieldIllustration}
          title={t('auth.password.title')}
          description={t('auth.password.description')}
        />
        <ControlledTextField
          {...emailInputProps}
          control={form.control}
          name="email"
          label={t('auth.email.label')}
          autoComplete="username"
          autoFocus={initialEmail === ''}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password.label')}
          autoComplete="current-password"
          autoFocus={initialEmail !== ''}
          enterKeyHint="go"
          onSubmitEditing={submitPassword}
        />
        <Button
          variant="link"
          label={t('auth.password.forgot')}
          isLoading={emailCode.isPending}
          onPress={() => void sendCode()}
        />
      </FormScrollView>
      <SubmitBar
        label={t('common.signIn')}
        error={errors.root?.message}
        isLoading={isSubmitting}
        onPress={submitPassword}
      />
    </>
  );
}
