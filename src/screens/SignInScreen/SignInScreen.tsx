import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import CodeForm from '@/components/account/CodeForm';
import NameForm from '@/components/account/NameForm';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import ScreenHeader from '@/components/ScreenHeader';
import {useBackButton} from '@/hooks/useBackButton';
import type {SentCode} from '@/hooks/useEmailCode';
import {type Credentials, useSignIn} from '@/hooks/useSignIn';

import {useReturnAfterSignIn} from './hooks/useReturnAfterSignIn';
import EmailSection from './sections/EmailSection';
import PasswordSection from './sections/PasswordSection';

type SignInStep =
  | {name: 'email' | 'password'; email: string}
  | ({name: 'code'} & SentCode)
  | {name: 'displayName'};

export default function SignInScreen(): ReactElement {
  const {t} = useTranslation();
  const {mutateAsync: signIn} = useSignIn();
  const [step, setStep] = useState<SignInStep>({name: 'email', email: ''});
  const [isFinished, setIsFinished] = useState(false);
  const [isPasswordForgotten, setIsPasswordForgotten] = useState(false);
  useReturnAfterSignIn({isFinished, isPasswordForgotten});

  const finishSignIn = useCallback(() => setIsFinished(true), []);

  async function submitCredentials(credentials: Credentials): Promise<void> {
    const profile = await signIn(credentials);
    if (profile.displayName === null) {
      setStep({name: 'displayName'});
    } else {
      finishSignIn();
    }
  }

  const returnToEmail =
    step.name === 'code' || step.name === 'password'
      ? (): void => {
          setIsPasswordForgotten(false);
          setStep({name: 'email', email: step.email});
        }
      : undefined;
  useBackButton(returnToEmail);

  return (
    <SafeAreaScreen>
      <ScreenHeader onBack={returnToEmail} />
      {match(step)
        .with({name: 'email'}, ({email}) => (
          <EmailSection
            initialEmail={email}
            onCodeSent={sentCode => setStep({name: 'code', ...sentCode})}
            onUsePassword={typedEmail =>
              setStep({name: 'password', email: typedEmail})
            }
          />
        ))
        .with({name: 'password'}, ({email}) => (
          <PasswordSection
            initialEmail={email}
            onSubmit={submitCredentials}
            onCodeSent={sentCode => {
              setIsPasswordForgotten(true);
              setStep({name: 'code', ...sentCode});
            }}
          />
        ))
        .with({name: 'code'}, sentCode => (
          <CodeForm
            purpose="signIn"
            sentCode={sentCode}
            onSubmit={code => submitCredentials({email: sentCode.email, code})}
            onChangeAddress={returnToEmail}
          />
        ))
        .with({name: 'displayName'}, () => (
          <NameForm
            initialName=""
            submitLabel={t('auth.name.submit')}
            onSaved={finishSignIn}
          />
        ))
        .exhaustive()}
    </SafeAreaScreen>
  );
}
