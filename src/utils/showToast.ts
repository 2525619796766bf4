import {AccessibilityInfo} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import Toast from 'react-native-root-toast';

import {color, font, radius} from '@/constant/theme';

/** Clears the tab bar and action bars. */
const BOTTOM_OFFSET = -116;

export function showToast(message: string): void {
  const keyboardHeight = KeyboardController.isVisible()
    ? KeyboardController.state().height
    : 0;
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show(message, {
    duration: Toast.durations.LONG,
    position: BOTTOM_OFFSET - keyboardHeight,
    // The library's own avoidance misses a keyboard that is already open.
    keyboardAvoiding: false,
    opacity: 1,
    shadow: false,
    backgroundColor: color.primary,
    containerStyle: {
      borderRadius: radius.input,
      paddingHorizontal: 16,
      paddingVertical: 12,
    },
    textStyle: {fontFamily: font.semibold, fontSize: 14},
  });
}
