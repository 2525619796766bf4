import {type ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import type {Category} from '@/api/generated/api';
import {CATEGORY_ICONS} from '@/constant/categories';
import {color} from '@/constant/theme';

interface NoticeThumbnailProps {
  uri: string | null;
  category: Category;
  size: number;
}

/** The category icon shows while the photo loads, and when there is none. */
export default function NoticeThumbnail({
  uri,
  category,
  size,
}: NoticeThumbnailProps): ReactElement {
  const Icon = CATEGORY_ICONS[category];
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-input bg-surface"
      style={{width: size, height: size}}>
      <Icon size={size / 3} color={color.disabled} />
      {uri !== null && (
        // The key stops a recycled list row from showing the previous photo.
        <Image key={uri} source={{uri}} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
