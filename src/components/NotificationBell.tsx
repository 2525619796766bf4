import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getUnreadCount, useNotifications} from '@/hooks/useNotifications';
import {useRequireSignIn} from '@/hooks/useRequireSignIn';

import AppText from './AppText';
import IconButton from './IconButton';

const MAX_SHOWN_COUNT = 9;

/** For use on the brand colour. */
export default function NotificationBell(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const count = getUnreadCount(useNotifications().data);
  return (
    <IconButton
      icon={Bell}
      iconColor="white"
      label={
        count > 0
          ? t('notifications.bellUnread', {count})
          : t('notifications.title')
      }
      onPress={() => requireSignIn(() => navigation.navigate('Notifications'))}>
      {count > 0 && (
        <View className="absolute right-0.5 top-0.5 h-[18px] min-w-[18px] items-center justify-center rounded-full bg-accent px-1">
          <AppText variant="badge" allowFontScaling={false}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </IconButton>
  );
}
