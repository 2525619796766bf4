import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';

import {color} from '@/constant/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

import AppText from './AppText';
import Touchable from './Touchable';

export interface MenuRowProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** The current setting, shown before the chevron. */
  value?: string;
  hasChevron?: boolean;
  isDestructive?: boolean;
  className?: string;
}

export default function MenuRow({
  icon: Icon,
  label,
  onPress,
  value,
  hasChevron = true,
  isDestructive = false,
  className,
}: MenuRowProps): ReactElement {
  const foreground = isDestructive ? 'danger' : 'primary';
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}, ${value}`}
      onPress={onPress}
      className={mergeClassNames(
        'min-h-14 flex-row items-center gap-3 px-5 py-2',
        className,
      )}>
      <Icon size={22} color={color[foreground]} />
      <AppText color={foreground} className="flex-1">
        {label}
      </AppText>
      {value !== undefined && (
        <AppText variant="subtitle" color="secondary" className="max-w-[40%]">
          {value}
        </AppText>
      )}
      {hasChevron && <ChevronRight size={20} color={color.tertiary} />}
    </Touchable>
  );
}
