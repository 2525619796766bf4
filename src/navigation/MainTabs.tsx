import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import CaptureScreen from '@/screens/CaptureScreen';
import FeedScreen from '@/screens/FeedScreen';
import LeaderboardScreen from '@/screens/LeaderboardScreen';
import MapScreen from '@/screens/MapScreen';
import ProfileScreen from '@/screens/ProfileScreen';

import TabBar from './TabBar';
import type {MainTabParamList} from './types';

const Tab = createBottomTabNavigator<MainTabParamList>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

// `getComponent` defers the evaluation of each screen's module (see babel.config.js).
export default function MainTabs(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={renderTabBar}
      screenOptions={{headerShown: false}}>
      <Tab.Screen name="Feed" getComponent={() => FeedScreen} />
      <Tab.Screen name="Map" getComponent={() => MapScreen} />
      <Tab.Screen name="Capture" getComponent={() => CaptureScreen} />
      <Tab.Screen name="Leaderboard" getComponent={() => LeaderboardScreen} />
      <Tab.Screen name="Profile" getComponent={() => ProfileScreen} />
    </Tab.Navigator>
  );
}
