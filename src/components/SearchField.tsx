import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import TextField, {type TextFieldProps} from './form/TextField';
import IconButton from './IconButton';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export default function SearchField(props: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const {label, value, onChangeText} = props;
  return (
    <TextField
      isLabelHidden
      icon={Search}
      placeholder={label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            iconColor="secondary"
            label={t('search.clearText')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
