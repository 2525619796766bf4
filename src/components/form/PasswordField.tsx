import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import {type ComponentProps, type ReactElement, useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import IconButton from '@/components/IconButton';

import ControlledTextField from './ControlledTextField';

export default function PasswordField<Values extends FieldValues>(
  props: ComponentProps<typeof ControlledTextField<Values>>,
): ReactElement {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <ControlledTextField
      icon={Lock}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          iconColor="secondary"
          label={t(isRevealed ? 'auth.password.hide' : 'auth.password.show')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
