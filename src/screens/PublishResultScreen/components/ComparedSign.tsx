import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import type {Category} from '@/api/generated/api';
import AppText from '@/components/AppText';
import FieldLabel from '@/components/form/FieldLabel';
import ZoomablePhoto from '@/components/notice/ZoomablePhoto';

/** The two screen margins and the gap between the photos. */
const ROW_SPACING = 2 * 20 + 12;

interface ComparedSignProps {
  label: string;
  uri: string | null;
  category: Category;
  title: string;
  caption: string;
}

/** One half of the "Same sign?" row. */
export default function ComparedSign({
  label,
  uri,
  category,
  title,
  caption,
}: ComparedSignProps): ReactElement {
  const size = (useWindowDimensions().width - ROW_SPACING) / 2;
  return (
    <View className="gap-0.5" style={{width: size}}>
      <ZoomablePhoto uri={uri} category={category} size={size} label={label} />
      <View className="pt-1.5">
        <FieldLabel label={label} />
      </View>
      <AppText variant="bodyStrong" numberOfLines={3}>
        {title}
      </AppText>
      <AppText variant="caption" color="tertiary">
        {caption}
      </AppText>
    </View>
  );
}
