import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {ReportTargetType} from '@/api/generated/api';

export type MainTabParamList = {
  Feed: undefined;
  Map: undefined;
  Capture: undefined;
  Leaderboard: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Main: NavigatorScreenParams<MainTabParamList> | undefined;
  Origin: undefined;
  Search: undefined;
  Saved: undefined;
  NoticeDetail: {noticeId: string};
  PhotoViewer: {uri: string};
  CommentForm: {noticeId: string; actionId?: string};
  Review: {draftId: string};
  Retake: {draftId: string};
  PublishResult: {actionId: string};
  EditNotice: {noticeId: string};
  Outbox: undefined;
  SignIn: undefined;
  EditName: undefined;
  Notifications: undefined;
  NotificationSettings: undefined;
  Settings: undefined;
  Password: {isCodeVerified: boolean} | undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
  About: undefined;
  Report: {targetType: ReportTargetType; targetId: string};
  ClaimForm: {noticeId: string};
  MyClaims: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
