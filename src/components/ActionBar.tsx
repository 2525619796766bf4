import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {mergeClassNames} from '@/utils/mergeClassNames';

interface ActionBarProps {
  children: ReactNode;
  className?: string;
}

/** The fixed bar under a screen's scrolling content. */
export default function ActionBar({
  children,
  className,
}: ActionBarProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'gap-2 border-t border-border bg-white px-5 py-3',
        className,
      )}>
      {children}
    </View>
  );
}
