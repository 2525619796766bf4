import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getErrorMessage, hasErrorCode} from '@/api/errors';
import {
  setPasswordBody,
  setPasswordBodyPasswordMin,
  verifyPasswordBody,
} from '@/api/generated/validators';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import FormScrollView from '@/components/form/FormScrollView';
import PasswordField from '@/components/form/PasswordField';
import {showSubmitError} from '@/components/form/showSubmitError';
import SubmitBar from '@/components/form/SubmitBar';
import {useFormResolver} from '@/components/form/useFormResolver';
import {type SentCode, useEmailCode} from '@/hooks/useEmailCode';
import {showToast} from '@/utils/showToast';

import {useSetPassword} from '../hooks/useSetPassword';

const setSchema = setPasswordBody.required();
const changeSchema = setSchema.extend({
  currentPassword: verifyPasswordBody.shape.password,
});

interface NewPasswordSectionProps {
  email: string;
  isCurrentPasswordNeeded: boolean;
  /** The user forgot the current password and was mailed a code. */
  onCodeSent: (sentCode: SentCode) => void;
  /** The server no longer accepts the code that replaced the current password. */
  onCodeExpired: () => void;
}

export default function NewPasswordSection({
  email,
  isCurrentPasswordNeeded,
  onCodeSent,
  onCodeExpired,
}: NewPasswordSectionProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const setPassword = useSetPassword();
  const emailCode = useEmailCode('signIn');
  const form = useForm({
    resolver: useFormResolver(
      isCurrentPasswordNeeded ? changeSchema : setSchema,
    ),
    defaultValues: {currentPassword: '', password: ''},
  });

  function showError(error: unknown): void {
    if (hasErrorCode(error, 'currentPasswordWrong')) {
      const message = getErrorMessage(t, error);
      form.setError('currentPassword', {message}, {shouldFocus: true});
      return;
    }
    if (hasErrorCode(error, 'currentPasswordRequired')) {
      onCodeExpired();
    }
    showSubmitError(t, form, error);
  }

  const savePassword = (): void =>
    void form.handleSubmit(({password, currentPassword}) =>
      setPassword.mutate(
        isCurrentPasswordNeeded ? {password, currentPassword} : {password},
        {
          onSuccess: () => {
            showToast(t('settings.password.done'));
            navigation.goBack();
          },
          onError: showError,
        },
      ),
    )();

  return (
    <>
      <FormScrollView>
        <AppText variant="subtitle" color="secondary">
          {t('settings.password.description')}
        </AppText>
        {isCurrentPasswordNeeded && (
          <View>
            <PasswordField
              control={form.control}
              name="currentPassword"
              label={t('settings.password.current')}
              autoComplete="current-password"
              enterKeyHint="next"
              onSubmitEditing={() => form.setFocus('password')}
            />
            <Button
              variant="link"
              className="self-end px-0"
              label={t('auth.password.forgot')}
              isLoading={emailCode.isPending}
              onPress={() =>
                emailCode.mutate(email, {
                  onSuccess: onCodeSent,
                  onError: showError,
                })
              }
            />
          </View>
        )}
        <PasswordField
          control={form.control}
          name="password"
          label={t('settings.password.new')}
          hint={t('settings.password.hint', {min: setPasswordBodyPasswordMin})}
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={savePassword}
        />
      </FormScrollView>
      <SubmitBar
        label={t('common.save')}
        error={form.formState.errors.root?.message}
        isLoading={setPassword.isPending}
        onPress={savePassword}
      />
    </>
  );
}
