import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import CameraIllustration from '@/assets/illustrations/camera.svg';
import AppText from '@/components/AppText';
import Button from '@/components/Button';

/** An empty state that is short enough to show its button under the streak. */
export default function FirstSignPrompt(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="gap-3 px-5 py-2">
      <View className="flex-row items-center gap-3">
        <View aria-hidden>
          <CameraIllustration width={108} height={90} />
        </View>
        <View className="flex-1 gap-1">
          <AppText variant="bodyStrong">{t('profile.signs.empty')}</AppText>
          <AppText variant="subtitle" color="secondary">
            {t('profile.signs.emptyDescription')}
          </AppText>
        </View>
      </View>
      <Button
        icon={Camera}
        label={t('common.tab.Capture')}
        onPress={() => navigation.navigate('Main', {screen: 'Capture'})}
      />
    </View>
  );
}
