import {StackActions, useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Button from '@/components/Button';

export default function ExitButtons(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = (screen: 'Feed' | 'Capture'): void =>
    navigation.dispatch(StackActions.popTo('Main', {screen}));
  return (
    <>
      <Button label={t('review.result.done')} onPress={() => openTab('Feed')} />
      <Button
        variant="link"
        icon={Camera}
        label={t('review.result.snapAnother')}
        onPress={() => openTab('Capture')}
      />
    </>
  );
}
