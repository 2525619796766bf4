import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Profile} from '@/api/generated/api';
import AppText from '@/components/AppText';

export default function RankProgress({
  profile: {xp, rankXp, nextRank, nextRankXp},
}: {
  profile: Profile;
}): ReactElement {
  const {t} = useTranslation();
  const isTopRank = nextRank === null || nextRankXp === null;
  const percent = isTopRank
    ? 100
    : Math.floor(((xp - rankXp) / (nextRankXp - rankXp)) * 100);
  const goal = isTopRank
    ? t('profile.topRank')
    : t('profile.toNextRank', {
        points: nextRankXp - xp,
        rank: t(`common.rank.${nextRank}`),
      });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${t('profile.xp', {points: xp})}, ${goal}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2 pb-1 pt-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant="display" color="white">
          {t('profile.xpNumber', {points: xp})}
          <AppText variant="label" color="white" className="tracking-normal">
            {` ${t('profile.xpUnit')}`}
          </AppText>
        </AppText>
        <AppText variant="caption" color="white">
          {goal}
        </AppText>
      </View>
      <View className="h-2.5 overflow-hidden rounded-full bg-brand-dark">
        <View
          className="h-full rounded-full bg-accent"
          style={{width: `${percent}%`}}
        />
      </View>
    </View>
  );
}
