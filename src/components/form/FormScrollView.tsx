import type {ReactElement, Ref} from 'react';
import {ScrollView, type ScrollViewProps} from 'react-native';

/**
 * The scrolling body of a form. ScreenLayout shrinks it when the keyboard
 * opens, and the platform then scrolls the focused field into view.
 */
export default function FormScrollView(
  props: ScrollViewProps & {ref?: Ref<ScrollView>},
): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="grow gap-4 px-5 pb-6 pt-2"
      {...props}
    />
  );
}
