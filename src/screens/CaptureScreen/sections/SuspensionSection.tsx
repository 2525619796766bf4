import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import CameraMessage from '../components/CameraMessage';

export default function SuspensionSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <CameraMessage
      title={t('capture.suspended')}
      description={t('errors.api.accountSuspended')}
      action={{label: t('common.back'), onPress: () => navigation.goBack()}}
    />
  );
}
