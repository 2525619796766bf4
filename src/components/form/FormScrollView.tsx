import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useImperativeHandle,
  useRef,
} from 'react';
import {type ScrollView, StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardController,
} from 'react-native-keyboard-controller';

import {FieldScrollContext} from './FieldScrollContext';

/** From the caret to the keyboard: the ActionBar and one line of error text. */
const CARET_CLEARANCE = 112;
/** Leaves room for a label that is outside the field's view. */
const FIELD_TOP_MARGIN = 36;
const FIELD_BOTTOM_MARGIN = 12;

const styles = StyleSheet.create({
  viewport: {flex: 1},
  container: {flexGrow: 1},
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
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(Infinity);
  useImperativeHandle(ref, () => scrollRef.current as ScrollView);

  const scrollToField = useCallback((field: View) => {
    if (contentRef.current === null) {
      return;
    }
    field.measureLayout(contentRef.current, (_x, top, _width, height) => {
      const keyboardHeight = KeyboardController.isVisible()
        ? KeyboardController.state().height
        : 0;
      const visibleHeight = viewportHeightRef.current - keyboardHeight;
      // A field that does not fit shows its end, where the error is.
      const endOffset = top + height + FIELD_BOTTOM_MARGIN - visibleHeight;
      scrollRef.current?.scrollTo({
        y: Math.max(0, top - FIELD_TOP_MARGIN, endOffset),
      });
    });
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={CARET_CLEARANCE}
      // Scrolling back would undo a form's scroll to its first error.
      disableScrollOnKeyboardHide
      keyboardShouldPersistTaps="handled"
      style={styles.viewport}
      contentContainerStyle={styles.container}
      onLayout={({nativeEvent}) => {
        viewportHeightRef.current = nativeEvent.layout.height;
      }}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FieldScrollContext value={scrollToField}>
          {children}
        </FieldScrollContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
