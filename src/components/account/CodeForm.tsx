import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CODE_LENGTH, normalizeCode} from '@/account/formSchemas';
import {getErrorMessage, isTransientError} from '@/api/errors';
import MailIllustration from '@/assets/illustrations/mail.svg';
import Button from '@/components/Button';
import FormIntro from '@/components/form/FormIntro';
import FormScrollView from '@/components/form/FormScrollView';
import SubmitBar from '@/components/form/SubmitBar';
import TextField from '@/components/form/TextField';
import {
  type CodePurpose,
  type SentCode,
  useEmailCode,
} from '@/hooks/useEmailCode';
import {showToast} from '@/utils/showToast';

import ResendCodeButton from './ResendCodeButton';

interface CodeFormProps {
  purpose: CodePurpose;
  sentCode: SentCode;
  /** A rejection is shown beside the field. */
  onSubmit: (code: string) => Promise<unknown>;
  onChangeAddress?: () => void;
}

/** Asks for a mailed code and submits it as soon as it is complete. */
export default function CodeForm({
  purpose,
  sentCode,
  onSubmit,
  onChangeAddress,
}: CodeFormProps): ReactElement {
  const {t} = useTranslation();
  const resend = useEmailCode(purpose);
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  const showError = (cause: unknown): void =>
    setError(getErrorMessage(t, cause));

  function submitCode(digits: string): void {
    if (digits.length < CODE_LENGTH) {
      setError(t('auth.code.incomplete'));
    } else if (!isSubmitting) {
      setIsSubmitting(true);
      void onSubmit(digits)
        .catch((cause: unknown) => {
          showError(cause);
          // A full field would ignore the next code that is typed or pasted.
          if (!isTransientError(cause)) {
            setCode('');
          }
        })
        .finally(() => setIsSubmitting(false));
    }
  }

  function changeCode(text: string): void {
    const digits = normalizeCode(text);
    if (digits === code) {
      return;
    }
    setCode(digits);
    setError(undefined);
    if (digits.length === CODE_LENGTH) {
      submitCode(digits);
    }
  }

  function resendCode(): void {
    resend.mutate(sentCode.email, {
      onSuccess: () => {
        setCode('');
        setError(undefined);
        showToast(t('auth.code.resent'));
      },
      onError: showError,
    });
  }

  return (
    <>
      <FormScrollView>
        <FormIntro
          illustration={MailIllustration}
          title={t('auth.code.title')}
          description={t('auth.code.description', {email: sentCode.email})}
        />
        <TextField
          label={t('auth.code.label')}
          value={code}
          onChangeText={changeCode}
          error={error}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          className="text-center font-semibold text-[28px] tracking-[8px]"
        />
        <View>
          <ResendCodeButton
            resendAt={(resend.data ?? sentCode).resendAt}
            isLoading={resend.isPending}
            onPress={resendCode}
          />
          {onChangeAddress && (
            <Button
              variant="link"
              label={t('auth.code.changeAddress')}
              onPress={onChangeAddress}
            />
          )}
        </View>
      </FormScrollView>
      <SubmitBar
        label={t('auth.code.submit')}
        isLoading={isSubmitting}
        onPress={() => submitCode(code)}
      />
    </>
  );
}
