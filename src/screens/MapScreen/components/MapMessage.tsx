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
      className="max-w-full flex-row flex-wrap items-center justify-end gap-x-2.5 rounded-input bg-primary px-3.5">
      <View className="min-h-11 shrink grow flex-row items-center gap-2.5">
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
      </View>
      {action && (
        <Touchable onPress={action.onPress} className="min-h-11 justify-center">
          <AppText variant="label" color="accent" className="text-center">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
