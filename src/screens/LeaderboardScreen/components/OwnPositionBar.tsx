import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {LeaderboardEntry} from '@/api/generated/api';
import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import {useProfile} from '@/hooks/useProfile';

/** `entry` is null while the user has no points in the period. */
export default function OwnPositionBar({
  entry,
}: {
  entry: LeaderboardEntry | null;
}): ReactElement {
  const {t} = useTranslation();
  const {data: profile} = useProfile();
  const you = t('leaderboard.you');
  const avatar = (
    <Avatar name={profile?.displayName ?? you} size={40} isCurrentUser />
  );
  return (
    <View
      accessible
      className="mx-3 mb-2.5 min-h-[60px] flex-row items-center gap-3 rounded-button bg-brand px-3 py-2">
      {entry === null ? (
        <>
          {avatar}
          <AppText variant="label" color="white" className="flex-1">
            {t('leaderboard.unranked')}
          </AppText>
        </>
      ) : (
        <>
          <AppText variant="label" color="white" className="min-w-5">
            {entry.position}
          </AppText>
          {avatar}
          <AppText variant="bodyStrong" color="white" className="flex-1">
            {you}
          </AppText>
          <AppText variant="bodyStrong" color="white">
            {t('profile.xp', {points: entry.points})}
          </AppText>
        </>
      )}
    </View>
  );
}
