import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {color} from '@/constant/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

import AppText from './AppText';
import Touchable from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role: 'radio' | 'checkbox' | 'button';
  icon?: LucideIcon;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
}

/** A 36-point pill inside a 44-point touch target, so rows need no vertical gap. */
export default function Chip({
  label,
  isSelected,
  onPress,
  role,
  icon: Icon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const foreground = isSelected ? 'white' : 'primary';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className="max-w-full py-1">
      <View
        className={mergeClassNames(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-white',
        )}>
        {Icon && <Icon size={16} color={color[foreground]} />}
        <AppText variant="label" color={foreground} className="shrink">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
