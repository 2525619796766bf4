import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';

import {color as palette, type ColorName} from '@/constant/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

const variantClassNames = {
  display: 'font-extrabold text-[28px] leading-[34px] tracking-[-0.5px]',
  title: 'font-bold text-[22px] leading-[28px] tracking-[-0.3px]',
  heading: 'font-bold text-[17px] leading-[22px]',
  body: 'font-regular text-[16px] leading-[23px]',
  bodyStrong: 'font-semibold text-[16px] leading-[22px]',
  subtitle: 'font-regular text-[15px] leading-[21px]',
  label: 'font-semibold text-[14px] leading-[19px]',
  caption: 'font-regular text-[13px] leading-[18px]',
  badge: 'font-semibold text-[12px] leading-[16px]',
} as const;

export const MAX_FONT_SCALE = 1.6;

interface AppTextProps extends TextProps {
  variant?: keyof typeof variantClassNames;
  color?: ColorName;
  'aria-live'?: 'polite';
}

export default function AppText({
  variant = 'body',
  color = 'primary',
  className,
  style,
  'aria-live': liveRegion,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Unlike View, Text ignores `aria-live` on a phone.
      accessibilityLiveRegion={liveRegion}
      className={mergeClassNames(variantClassNames[variant], className)}
      style={[{color: palette[color]}, style]}
      {...textProps}
    />
  );
}
