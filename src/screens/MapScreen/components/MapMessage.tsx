import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import AppText from '@/components/AppText';
import Touchable from '@/components/Touchable';
import {color, floatingShadow} from '@/constant/theme';

interface MapMessageProps {
  icon: LucideIcon;
  text: string;
  action?: {label: string; onPress: () => void};
}

/** Says why the map shows no pins, or old ones, and offers the next step. */
export default function MapMessage({
  icon: Icon,
  text,
  action,
}: MapMessageProps): ReactElement {
  return (
    <View
      style={floatingShadow}
      className="min-h-11 max-w-full flex-row items-center gap-2.5 rounded-input bg-primary px-3.5">
      <View>
        <Icon size={18} color={color.white} />
      </View>
      <AppText
        role="alert"
        variant="caption"
        color="white"
        className="shrink py-2">
        {text}
      </AppText>
      {action && (
        <Touchable
          onPress={action.onPress}
          className="min-h-11 max-w-[45%] justify-center">
          <AppText variant="label" color="accent" className="text-center">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
