import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

const fillParent = {flex: 1} as const;

/**
 * Fills the rest of a screen, up to the keyboard. Its position is read relative
 * to its parent, which must be SafeAreaScreen. Forms use FormScrollView instead.
 */
export default function KeyboardAvoidingArea({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={fillParent}>
      {children}
    </KeyboardAvoidingView>
  );
}
