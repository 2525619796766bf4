import Mail from 'lucide-react-native/icons/mail';

import type {TextFieldProps} from './TextField';

export const emailInputProps = {
  icon: Mail,
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;
