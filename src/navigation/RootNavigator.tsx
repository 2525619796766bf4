import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {originAtom} from '@/atoms/origin';
import {userIdAtom} from '@/atoms/session';
import AboutScreen from '@/screens/AboutScreen';
import AddCommentScreen from '@/screens/AddCommentScreen';
import BlockedUsersScreen from '@/screens/BlockedUsersScreen';
import ClaimFormScreen from '@/screens/ClaimFormScreen';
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

export default function RootNavigator(): ReactElement {
  const hasOrigin = useAtomValue(originAtom) !== null;
  const userId = useAtomValue(userIdAtom);
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {hasOrigin ? (
        <Stack.Screen name="Main" component={MainTabs} />
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Screen
        name="Origin"
        component={OriginScreen}
        options={slideFromBottom}
      />
      <Stack.Screen
        name="Search"
        component={SearchScreen}
        options={{animation: 'fade'}}
      />
      <Stack.Screen name="Saved" component={SavedScreen} />
      <Stack.Screen
        name="NoticeDetail"
        component={NoticeDetailScreen}
        getId={({params}) => params.noticeId}
      />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{animation: 'fade'}}
      />
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={slideFromBottom}
      />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      {userId !== null && (
        <Stack.Group navigationKey={userId}>
          <Stack.Screen name="AddComment" component={AddCommentScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="PublishResult" component={PublishResultScreen} />
          <Stack.Screen name="EditNotice" component={EditNoticeScreen} />
          <Stack.Screen name="Outbox" component={OutboxScreen} />
          <Stack.Screen name="EditName" component={EditNameScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen
            name="NotificationSettings"
            component={NotificationSettingsScreen}
          />
          <Stack.Screen name="Password" component={PasswordScreen} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="ClaimForm" component={ClaimFormScreen} />
          <Stack.Screen name="MyClaims" component={MyClaimsScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
