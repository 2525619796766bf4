import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {mergeClassNames} from '@/utils/mergeClassNames';

interface SafeAreaScreenProps {
  children: ReactNode;
  /** Edges to keep clear. Omit one that a header, photo or tab bar covers. */
  safeEdges?: readonly ('top' | 'bottom')[];
  statusBarStyle?: 'dark-content' | 'light-content';
  className?: string;
}

/** Wraps every screen: safe areas and the status bar. */
export default function SafeAreaScreen({
  children,
  safeEdges = ['top', 'bottom'],
  statusBarStyle = 'dark-content',
  className,
}: SafeAreaScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const paddingTop = safeEdges.includes('top') ? insets.top : 0;
  const paddingBottom = safeEdges.includes('bottom') ? insets.bottom : 0;
  return (
    <View
      className={mergeClassNames('flex-1 bg-white', className)}
      style={{paddingTop, paddingBottom}}>
      {isFocused && <StatusBar barStyle={statusBarStyle} />}
      {children}
    </View>
  );
}
