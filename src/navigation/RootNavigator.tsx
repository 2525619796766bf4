import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {originAtom} from '@/atoms/origin';
import {userIdAtom} from '@/atoms/session';
import AboutScreen from '@/screens/AboutScreen';
import BlockedUsersScreen from '@/screens/BlockedUsersScreen';
import {RetakeScreen} from '@/screens/CaptureScreen';
import ClaimFormScreen from '@/screens/ClaimFormScreen';
import CommentFormScreen from '@/screens/CommentFormScreen';
import DeleteAccountScreen from '@/screens/DeleteAccountScreen';
import EditNameScreen from '@/screens/EditNameScreen';
import EditNoticeScreen from '@/screens/EditNoticeScreen';
import MyClaimsScreen from '@/screens/MyClaimsScreen';
import NoticeDetailScreen from '@/screens/NoticeDetailScreen';
import NotificationSettingsScreen from '@/screens/NotificationSettingsScreen';
import NotificationsScreen from '@/screens/NotificationsScreen';
import OnboardingScreen from '@/screens/OnboardingScreen';
import OriginScreen from '@/screens/OriginScreen';
import OutboxScreen from '@/screens/OutboxScreen';
import PasswordScreen from '@/screens/PasswordScreen';
import PhotoViewerScreen from '@/screens/PhotoViewerScreen';
import PublishResultScreen from '@/screens/PublishResultScreen';
import ReportScreen from '@/screens/ReportScreen';
import ReviewScreen from '@/screens/ReviewScreen';
import SavedScreen from '@/screens/SavedScreen';
import SearchScreen from '@/screens/SearchScreen';
import SettingsScreen from '@/screens/SettingsScreen';
import SignInScreen from '@/screens/SignInScreen';

import MainTabs from './MainTabs';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

// No screen uses native modal presentation: iOS would draw it above the
// bottom sheets and toasts.
const slideFromBottom = {animation: 'slide_from_bottom'} as const;

// From iOS 26 a swipe anywhere goes back, which competes with dragging a map or photo.
const edgeSwipeOnly = {fullScreenGestureEnabled: false} as const;

// `getComponent` defers the evaluation of each screen's module (see babel.config.js).
export default function RootNavigator(): ReactElement {
  const hasOrigin = useAtomValue(originAtom) !== null;
  const userId = useAtomValue(userIdAtom);
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {hasOrigin ? (
        <Stack.Screen name="Main" getComponent={() => MainTabs} />
      ) : (
        <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      )}
      <Stack.Screen
        name="Origin"
        getComponent={() => OriginScreen}
        options={slideFromBottom}
      />
      <Stack.Screen
        name="Search"
        getComponent={() => SearchScreen}
        options={{animation: 'fade'}}
      />
      <Stack.Screen name="Saved" getComponent={() => SavedScreen} />
      <Stack.Screen
        name="NoticeDetail"
        getComponent={() => NoticeDetailScreen}
        getId={({params}) => params.noticeId}
      />
      <Stack.Screen
        name="PhotoViewer"
        getComponent={() => PhotoViewerScreen}
        options={{...edgeSwipeOnly, animation: 'fade'}}
      />
      <Stack.Screen
        name="SignIn"
        getComponent={() => SignInScreen}
        options={slideFromBottom}
      />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
      {userId !== null && (
        <Stack.Group navigationKey={userId}>
          <Stack.Screen
            name="CommentForm"
            getComponent={() => CommentFormScreen}
          />
          <Stack.Screen
            name="Review"
            getComponent={() => ReviewScreen}
            options={edgeSwipeOnly}
          />
          <Stack.Screen
            name="Retake"
            getComponent={() => RetakeScreen}
            options={{...edgeSwipeOnly, ...slideFromBottom}}
          />
          <Stack.Screen
            name="PublishResult"
            getComponent={() => PublishResultScreen}
          />
          <Stack.Screen
            name="EditNotice"
            getComponent={() => EditNoticeScreen}
            options={edgeSwipeOnly}
          />
          <Stack.Screen name="Outbox" getComponent={() => OutboxScreen} />
          <Stack.Screen name="EditName" getComponent={() => EditNameScreen} />
          <Stack.Screen
            name="Notifications"
            getComponent={() => NotificationsScreen}
          />
          <Stack.Screen
            name="NotificationSettings"
            getComponent={() => NotificationSettingsScreen}
          />
          <Stack.Screen name="Password" getComponent={() => PasswordScreen} />
          <Stack.Screen
            name="BlockedUsers"
            getComponent={() => BlockedUsersScreen}
          />
          <Stack.Screen
            name="DeleteAccount"
            getComponent={() => DeleteAccountScreen}
          />
          <Stack.Screen name="Report" getComponent={() => ReportScreen} />
          <Stack.Screen name="ClaimForm" getComponent={() => ClaimFormScreen} />
          <Stack.Screen name="MyClaims" getComponent={() => MyClaimsScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
