import type {LucideIcon} from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import MapIcon from 'lucide-react-native/icons/map';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@/components/AppText';
import Touchable from '@/components/Touchable';
import {color} from '@/constant/theme';

import type {MainTabParamList} from './types';

const icons: Record<keyof MainTabParamList, LucideIcon> = {
  Feed: Newspaper,
  Map: MapIcon,
  Capture: Camera,
  Leaderboard: Trophy,
  Profile: User,
};

interface TabButtonProps {
  name: keyof MainTabParamList;
  isSelected: boolean;
  onPress: () => void;
}

export default function TabButton({
  name,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  const {t} = useTranslation();
  const Icon = icons[name];
  const label = t(`common.tab.${name}`);
  const foreground = isSelected ? 'brand' : 'tertiary';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className="h-14 flex-1 items-center justify-center gap-0.5">
      {name === 'Capture' ? (
        <View className="h-11 w-14 items-center justify-center rounded-card bg-accent">
          <Icon size={24} color={color.primary} />
        </View>
      ) : (
        <>
          <Icon size={24} color={color[foreground]} />
          <AppText
            variant="badge"
            color={foreground}
            numberOfLines={1}
            allowFontScaling={false}
            className="-mx-2 max-w-[200%] text-[11px]">
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}
