import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {mergeClassNames} from '@/utils/mergeClassNames';

interface ActionBarProps {
  children: ReactNode;
  className?: string;
}

/** The fixed bar under a screen's scrolling content. It stays above the keyboard. */
export default function ActionBar({
  children,
  className,
}: ActionBarProps): ReactElement {
  const {bottom} = useSafeAreaInsets();
  return (
    // The keyboard covers the bottom inset, so it must not count twice.
    <KeyboardStickyView offset={{opened: bottom}}>
      <View
        className={mergeClassNames(
          'gap-2 border-t border-border bg-white px-5 py-3',
          className,
        )}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}
