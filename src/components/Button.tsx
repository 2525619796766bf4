import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';

import {color, type ColorName} from '@/constant/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

import AppText from './AppText';
import Touchable from './Touchable';

interface ButtonAppearance {
  className: string;
  foreground: ColorName;
}

const appearances = {
  primary: {className: 'bg-brand', foreground: 'white'},
  secondary: {className: 'bg-surface', foreground: 'primary'},
  outline: {className: 'border border-border bg-white', foreground: 'primary'},
  open: {className: 'bg-open', foreground: 'white'},
  dark: {className: 'bg-primary', foreground: 'white'},
  danger: {className: 'bg-danger', foreground: 'white'},
  link: {className: 'min-h-11', foreground: 'brand'},
  plain: {className: 'min-h-11', foreground: 'secondary'},
} satisfies Record<string, ButtonAppearance>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof appearances;
  icon?: LucideIcon;
  /** Shown after the label, such as an XP badge. */
  accessory?: ReactNode;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  className?: string;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  accessory,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const {className: variantClassName, foreground} = appearances[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={mergeClassNames(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-button px-4 py-2',
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color[foreground]} />
      ) : (
        Icon && <Icon size={20} color={color[foreground]} />
      )}
      <AppText
        variant="bodyStrong"
        color={foreground}
        className="shrink text-center">
        {label}
      </AppText>
      {accessory}
    </Touchable>
  );
}
