import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import {useSecondsUntil} from '@/hooks/useSecondsUntil';

interface ResendCodeButtonProps {
  /** Milliseconds since the epoch. */
  resendAt: number;
  isLoading: boolean;
  onPress: () => void;
}

export default function ResendCodeButton({
  resendAt,
  ...buttonProps
}: ResendCodeButtonProps): ReactElement {
  const {t} = useTranslation();
  const seconds = useSecondsUntil(resendAt);
  if (seconds === 0) {
    return (
      <Button variant="link" label={t('auth.code.resend')} {...buttonProps} />
    );
  }
  return (
    <View className="min-h-11 justify-center">
      <AppText variant="subtitle" color="secondary" className="text-center">
        {t('auth.code.resendIn', {seconds})}
      </AppText>
    </View>
  );
}
