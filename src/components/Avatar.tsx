import type {ReactElement} from 'react';
import {View} from 'react-native';

import {color, type ColorName} from '@/constant/theme';

import AppText from './AppText';

type AvatarColors = readonly [background: ColorName, foreground: ColorName];

const ownColors: AvatarColors = ['accent', 'primary'];
const otherColors: AvatarColors[] = [
  ['brand-tint', 'brand'],
  ['open-tint', 'open'],
  ['uncertain-tint', 'uncertain'],
  ['danger-tint', 'danger'],
];

function pickColors(name: string): AvatarColors {
  const checksum = [...name].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return otherColors[checksum % otherColors.length] ?? ownColors;
}

interface AvatarProps {
  name: string;
  size?: number;
  isCurrentUser?: boolean;
}

export default function Avatar({
  name,
  size = 36,
  isCurrentUser = false,
}: AvatarProps): ReactElement {
  const [background, foreground] = isCurrentUser ? ownColors : pickColors(name);
  const [initial = ''] = name;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{width: size, height: size, backgroundColor: color[background]}}>
      <AppText
        variant="heading"
        color={foreground}
        allowFontScaling={false}
        style={{fontSize: size * 0.4, lineHeight: size * 0.5}}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}
