import {useNavigation} from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import type {Notice} from '@/api/generated/api';
import Touchable from '@/components/Touchable';
import {CATEGORY_ICONS} from '@/constant/categories';
import {color} from '@/constant/theme';

interface PhotoSectionProps {
  notice: Notice;
  height: number;
}

export default function PhotoSection({
  notice: {id, photoUrl, thumbUrl, category},
  height,
}: PhotoSectionProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  const CategoryIcon = CATEGORY_ICONS[category];
  const gradientId = `scrim-${id}`;
  return (
    <View className="items-center justify-center bg-secondary" style={{height}}>
      <CategoryIcon size={56} color={color.disabled} />
      {photoUrl !== null && (
        <Touchable
          aria-label={t('notice.openPhoto')}
          onPress={() => navigation.navigate('PhotoViewer', {uri: photoUrl})}
          className="absolute inset-0 active:opacity-90">
          {/* The list has cached the thumbnail, so it shows at once and offline. */}
          {[thumbUrl, photoUrl].map(
            uri =>
              uri !== null && (
                <Image
                  key={uri}
                  source={{uri}}
                  style={StyleSheet.absoluteFill}
                />
              ),
          )}
          {/* Keeps the white status bar legible over a bright photo. */}
          <View>
            <Svg width="100%" height={top * 2}>
              <Defs>
                <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                  <Stop offset="0" stopColor={color.black} stopOpacity={0.55} />
                  <Stop offset="1" stopColor={color.black} stopOpacity={0} />
                </LinearGradient>
              </Defs>
              <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
            </Svg>
          </View>
          <View className="absolute bottom-9 right-5 size-8 items-center justify-center rounded-full bg-black/60">
            <Maximize2 size={16} color={color.white} />
          </View>
        </Touchable>
      )}
    </View>
  );
}
