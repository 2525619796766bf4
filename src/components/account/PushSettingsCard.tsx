import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Profile} from '@/api/generated/api';
import AppText from '@/components/AppText';
import {usePermission} from '@/hooks/usePermission';
import PermissionSheet from '@/modals/PermissionSheet';

import PushToggle from './PushToggle';

const TOGGLE_NAMES = ['pushNearby', 'pushReplies'] as const;

/** The push toggles. Without the permission they are off, and turning one on asks for it. */
export default function PushSettingsCard({
  profile,
}: {
  profile: Profile;
}): ReactElement {
  const {t} = useTranslation();
  const {status, request} = usePermission('notifications');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function requestPermission(): Promise<boolean> {
    const answer = await request();
    setIsSheetVisible(answer === 'blocked');
    return answer === 'granted';
  }

  return (
    <View className="rounded-card bg-surface px-4 pb-3 pt-1.5">
      {TOGGLE_NAMES.map(name => (
        <PushToggle
          key={name}
          name={name}
          profile={profile}
          isPermitted={status === 'granted'}
          onRequestPermission={requestPermission}
        />
      ))}
      {status !== undefined && (
        <AppText variant="caption" color="secondary" className="pt-1">
          {t(`notifications.push.${status}`)}
        </AppText>
      )}
      <PermissionSheet
        name="notifications"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
