import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import CodeForm from '@/components/account/CodeForm';
import ProfileGate from '@/components/account/ProfileGate';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import ScreenHeader from '@/components/ScreenHeader';
import {useBackButton} from '@/hooks/useBackButton';
import type {SentCode} from '@/hooks/useEmailCode';
import {useProfile} from '@/hooks/useProfile';
import {useSignIn} from '@/hooks/useSignIn';
import type {RootScreenProps} from '@/navigation/types';

import NewPasswordSection from './sections/NewPasswordSection';

export default function PasswordScreen({
  navigation,
  route,
}: RootScreenProps<'Password'>): ReactElement {
  const {t} = useTranslation();
  const hasPassword = useProfile().data?.hasPassword ?? false;
  const {mutateAsync: signIn} = useSignIn();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const closeCodeForm =
    sentCode === null ? undefined : (): void => setSentCode(null);
  useBackButton(closeCodeForm);

  return (
    <SafeAreaScreen>
      <ScreenHeader
        title={t(
          hasPassword ? 'settings.password.change' : 'settings.password.set',
        )}
        onBack={closeCodeForm}
      />
      {sentCode === null ? (
        <ProfileGate>
          {profile => (
            <NewPasswordSection
              email={profile.email}
              isCurrentPasswordNeeded={
                hasPassword && !route.params?.isCodeVerified
              }
              onCodeSent={setSentCode}
              onCodeExpired={() =>
                navigation.setParams({isCodeVerified: false})
              }
            />
          )}
        </ProfileGate>
      ) : (
        <CodeForm
          purpose="signIn"
          sentCode={sentCode}
          onSubmit={async code => {
            // A session opened by a code may replace the password without the current one.
            await signIn({email: sentCode.email, code});
            navigation.setParams({isCodeVerified: true});
            setSentCode(null);
          }}
        />
      )}
    </SafeAreaScreen>
  );
}
