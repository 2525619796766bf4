import {useNavigation} from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import type {Notice} from '@/api/generated/api';
import Touchable from '@/components/Touchable';
import {CATEGORY_ICONS} from '@/constant/categories';
import {color} from '@/constant/theme';

interface PhotoSectionProps {
  notice: Notice;
  height: number;
}

export default function PhotoSection({
  notice: {photoUrl, thumbUrl, category},
  height,
}: PhotoSectionProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const CategoryIcon = CATEGORY_ICONS[category];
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
          <View className="absolute bottom-9 right-5 size-8 items-center justify-center rounded-full bg-black/60">
            <Maximize2 size={16} color={color.white} />
          </View>
        </Touchable>
      )}
    </View>
  );
}
