import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {userIdAtom} from '@/atoms/session';

import TabButton from './TabButton';
import type {MainTabParamList} from './types';

export default function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const isSignedIn = useAtomValue(userIdAtom) !== null;
  const isViewfinderOpen =
    isSignedIn && state.routes[state.index]?.name === 'Capture';
  if (isViewfinderOpen) {
    return null;
  }
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-white px-1"
      style={{paddingBottom: insets.bottom}}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof MainTabParamList}
          isSelected={index === state.index}
          onPress={() => {
            // Lists scroll to the top on this event.
            navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            navigation.navigate(route.name);
          }}
        />
      ))}
    </View>
  );
}
