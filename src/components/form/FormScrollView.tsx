import type {ReactElement, ReactNode, Ref} from 'react';
import {type ScrollView, StyleSheet} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

/** From the caret to the keyboard: the ActionBar and one line of error text. */
const CARET_CLEARANCE = 112;

const styles = StyleSheet.create({
  viewport: {flex: 1},
  content: {
    flexGrow: 1,
    gap: 16,
    paddingHorizontal: 20,
    paddingTop: 8,
    paddingBottom: 24,
  },
});

interface FormScrollViewProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** The scrolling body of a form. It keeps the caret above the keyboard and the ActionBar. */
export default function FormScrollView({
  ref,
  children,
}: FormScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={CARET_CLEARANCE}
      // Scrolling back would undo a form's scroll to its first error.
      disableScrollOnKeyboardHide
      keyboardShouldPersistTaps="handled"
      style={styles.viewport}
      contentContainerStyle={styles.content}>
      {children}
    </KeyboardAwareScrollView>
  );
}
