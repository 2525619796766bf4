import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {color, type ColorName} from '@/constant/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

import AppText from './AppText';

const tones = {
  brand: {className: 'bg-brand-tint', foreground: 'brand'},
  open: {className: 'bg-open-tint', foreground: 'open'},
  uncertain: {className: 'bg-uncertain-tint', foreground: 'uncertain'},
  danger: {className: 'bg-danger-tint', foreground: 'danger'},
  accent: {className: 'bg-accent', foreground: 'primary'},
  neutral: {className: 'bg-surface', foreground: 'secondary'},
} satisfies Record<string, {className: string; foreground: ColorName}>;

export interface BadgeProps {
  label: string;
  tone: keyof typeof tones;
  icon?: LucideIcon;
  className?: string;
}

export default function Badge({
  label,
  tone,
  icon: Icon,
  className,
}: BadgeProps): ReactElement {
  const {className: toneClassName, foreground} = tones[tone];
  return (
    <View
      className={mergeClassNames(
        'max-w-full shrink flex-row items-center gap-1 rounded-badge px-2 py-1',
        toneClassName,
        className,
      )}>
      {Icon && <Icon size={13} color={color[foreground]} />}
      <AppText variant="badge" color={foreground} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
