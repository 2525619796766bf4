import {type ReactElement, useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {color} from '@/constant/theme';

/** Fills its parent with a fade that keeps the white status bar legible over a bright photo. */
export default function StatusBarScrim(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color.black} stopOpacity={0.6} />
            <Stop offset="1" stopColor={color.black} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
