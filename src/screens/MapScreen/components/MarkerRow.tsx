import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import AppText from '@/components/AppText';
import Touchable from '@/components/Touchable';
import {color} from '@/constant/theme';

interface MarkerRowProps {
  icon: LucideIcon;
  iconBackgroundColor: string;
  title: string;
  details: string[];
  onPress: () => void;
}

export default function MarkerRow({
  icon: Icon,
  iconBackgroundColor,
  title,
  details,
  onPress,
}: MarkerRowProps): ReactElement {
  return (
    <Touchable
      aria-label={[title, ...details].join(', ')}
      onPress={onPress}
      className="flex-row items-center gap-3 px-5 py-2.5">
      <View
        className="size-9 items-center justify-center rounded-full"
        style={{backgroundColor: iconBackgroundColor}}>
        <Icon size={18} color={color.white} />
      </View>
      <View className="flex-1">
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondary">
          {details.join(' · ')}
        </AppText>
      </View>
    </Touchable>
  );
}
