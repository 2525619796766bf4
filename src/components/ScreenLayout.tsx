import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StatusBar, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {mergeClassNames} from '@/utils/mergeClassNames';

const fillParent = {flex: 1} as const;

interface ScreenLayoutProps {
  children: ReactNode;
  /** Edges to keep clear. Omit one that a header, photo or tab bar covers. */
  safeEdges?: readonly ('top' | 'bottom')[];
  statusBarStyle?: 'dark-content' | 'light-content';
  className?: string;
}

/** Wraps every screen: safe areas, the status bar and the keyboard. */
export default function ScreenLayout({
  children,
  safeEdges = ['top', 'bottom'],
  statusBarStyle = 'dark-content',
  className,
}: ScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const paddingTop = safeEdges.includes('top') ? insets.top : 0;
  const paddingBottom = safeEdges.includes('bottom') ? insets.bottom : 0;
  return (
    <View className={mergeClassNames('flex-1 bg-white', className)}>
      {isFocused && <StatusBar barStyle={statusBarStyle} />}
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, so it must not count twice.
        keyboardVerticalOffset={-paddingBottom}
        style={fillParent}>
        <View className="flex-1" style={{paddingTop, paddingBottom}}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
