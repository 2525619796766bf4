import {useNavigation} from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import IconButton from '@/components/IconButton';

export default function SettingsButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Settings}
      iconColor="white"
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
      className="-mr-2.5"
    />
  );
}
