import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Notification} from '@/api/generated/api';
import {listItems} from '@/api/paging';
import BellIllustration from '@/assets/illustrations/bell.svg';
import PushSettingsCard from '@/components/account/PushSettingsCard';
import EmptyState from '@/components/EmptyState';
import IconButton from '@/components/IconButton';
import QueryList from '@/components/QueryList';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import ScreenHeader from '@/components/ScreenHeader';
import {getUnreadCount, useNotifications} from '@/hooks/useNotifications';
import {useProfile} from '@/hooks/useProfile';
import type {RootScreenProps} from '@/navigation/types';

import NotificationRow from './components/NotificationRow';
import UnreadBar from './components/UnreadBar';
import {useMarkNotificationsRead} from './hooks/useMarkNotificationsRead';

export default function NotificationsScreen({
  navigation,
}: RootScreenProps<'Notifications'>): ReactElement {
  const {t} = useTranslation();
  const {data: profile} = useProfile();
  const query = useNotifications();
  const {mutate: markRead} = useMarkNotificationsRead();
  const unreadCount = getUnreadCount(query.data);

  const openSettings = (): void => navigation.navigate('NotificationSettings');

  function openNotification({id, kind, noticeId, isRead}: Notification): void {
    if (!isRead) {
      markRead({ids: [id]});
    }
    if (kind === 'claimApproved' || kind === 'claimRejected') {
      navigation.navigate('MyClaims');
    } else {
      navigation.navigate('NoticeDetail', {noticeId});
    }
  }

  return (
    <SafeAreaScreen>
      <ScreenHeader
        title={t('notifications.title')}
        trailing={
          <IconButton
            icon={Settings}
            label={t('notifications.settings.title')}
            onPress={openSettings}
          />
        }
      />
      <QueryList
        query={query}
        items={listItems(query.data)}
        getItemKey={notification => notification.id}
        renderItem={notification => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        skeleton="avatar"
        header={
          <View className="px-5 py-1">
            {profile && <PushSettingsCard profile={profile} />}
            {unreadCount > 0 && <UnreadBar count={unreadCount} />}
          </View>
        }
        emptyState={
          <EmptyState
            illustration={BellIllustration}
            title={t('notifications.empty.title')}
            description={t('notifications.empty.description')}
            secondaryAction={{
              label: t('notifications.empty.action'),
              onPress: openSettings,
            }}
          />
        }
      />
    </SafeAreaScreen>
  );
}
