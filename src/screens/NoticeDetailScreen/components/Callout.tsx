import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import AppText from '@/components/AppText';
import {color, type ColorName} from '@/constant/theme';

interface CalloutProps {
  icon: LucideIcon;
  background: ColorName;
  title?: string;
  description: string;
}

export default function Callout({
  icon: Icon,
  background,
  title,
  description,
}: CalloutProps): ReactElement {
  return (
    <View
      className="flex-row gap-2.5 rounded-input px-3.5 py-3"
      style={{backgroundColor: color[background]}}>
      <Icon size={18} color={color.primary} />
      <View className="flex-1 gap-0.5">
        {title !== undefined && <AppText variant="label">{title}</AppText>}
        <AppText variant="caption">{description}</AppText>
      </View>
    </View>
  );
}
