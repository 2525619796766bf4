import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  fitContainer,
  ResumableZoom,
  useImageResolution,
} from 'react-native-zoom-toolkit';

import AppText from '@/components/AppText';
import IconButton from '@/components/IconButton';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import {color} from '@/constant/theme';
import type {RootScreenProps} from '@/navigation/types';

const MAX_SCALE = 5;

export default function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>): ReactElement {
  const {t} = useTranslation();
  const {uri} = route.params;
  const windowSize = useWindowDimensions();
  const {top} = useSafeAreaInsets();
  const {resolution, error} = useImageResolution({uri});
  return (
    <SafeAreaScreen
      safeEdges={[]}
      statusBarStyle="light-content"
      className="overflow-hidden bg-black">
      {resolution ? (
        <ResumableZoom maxScale={MAX_SCALE} extendGestures>
          <Image
            accessible
            aria-label={t('notice.photo')}
            source={{uri}}
            style={fitContainer(
              resolution.width / resolution.height,
              windowSize,
            )}
          />
        </ResumableZoom>
      ) : (
        <View className="flex-1 items-center justify-center px-8">
          {error ? (
            <AppText role="alert" color="white" className="text-center">
              {t('notice.photoFailed')}
            </AppText>
          ) : (
            <ActivityIndicator
              accessible
              accessibilityLabel={t('common.loading')}
              color={color.white}
            />
          )}
        </View>
      )}
      <View className="absolute left-3.5" style={{top: top + 6}}>
        <IconButton
          isFloating
          icon={X}
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
      </View>
    </SafeAreaScreen>
  );
}
