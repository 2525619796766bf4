import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getErrorMessage} from '@/api/errors';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import {showToast} from '@/utils/showToast';

import {useMarkNotificationsRead} from '../hooks/useMarkNotificationsRead';

export default function UnreadBar({count}: {count: number}): ReactElement {
  const {t} = useTranslation();
  const markRead = useMarkNotificationsRead();
  return (
    <View className="flex-row items-center justify-between gap-3 pt-1">
      <AppText variant="label" color="secondary" className="shrink-0">
        {t('notifications.unreadCount', {count})}
      </AppText>
      <Button
        variant="link"
        label={t('notifications.markAllRead')}
        isLoading={markRead.isPending}
        onPress={() =>
          markRead.mutate(
            {},
            {onError: error => showToast(getErrorMessage(t, error))},
          )
        }
        className="shrink px-0"
      />
    </View>
  );
}
