import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';

import {color, type ColorName, floatingShadow} from '@/constant/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

import Touchable from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  iconColor?: ColorName;
  isIconFilled?: boolean;
  /** A white disc, for use over a photo or the map. */
  isFloating?: boolean;
  className?: string;
  /** Drawn over the icon, such as an unread count. */
  children?: ReactNode;
}

export default function IconButton({
  icon: Icon,
  label,
  onPress,
  iconColor = 'primary',
  isIconFilled = false,
  isFloating = false,
  className,
  children,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={isFloating ? floatingShadow : undefined}
      className={mergeClassNames(
        'size-11 items-center justify-center rounded-full',
        isFloating && 'bg-white',
        className,
      )}>
      <Icon
        size={22}
        color={color[iconColor]}
        fill={isIconFilled ? color[iconColor] : 'none'}
      />
      {children}
    </Touchable>
  );
}
