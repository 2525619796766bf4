import {useNavigation} from '@react-navigation/native';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Category} from '@/api/generated/api';
import Touchable from '@/components/Touchable';
import {color} from '@/constant/theme';

import NoticeThumbnail from './NoticeThumbnail';

interface ZoomablePhotoProps {
  uri: string | null;
  category: Category;
  size: number;
  label: string;
}

/** A square photo that opens the photo viewer. */
export default function ZoomablePhoto({
  label,
  ...thumbnailProps
}: ZoomablePhotoProps): ReactElement {
  const navigation = useNavigation();
  const {uri} = thumbnailProps;
  if (uri === null) {
    return <NoticeThumbnail {...thumbnailProps} />;
  }
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('PhotoViewer', {uri})}>
      <NoticeThumbnail {...thumbnailProps} />
      <View className="absolute bottom-1 right-1 size-6 items-center justify-center rounded-full bg-primary/70">
        <ZoomIn size={14} color={color.white} />
      </View>
    </Touchable>
  );
}
