import {useAtomValue} from 'jotai';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Profile} from '@/api/generated/api';
import {currentMinuteAtom} from '@/atoms/clock';
import AppText from '@/components/AppText';
import {color} from '@/constant/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

import {getStreakWeek} from '../getStreakWeek';

export default function StreakSection({
  profile,
}: {
  profile: Profile;
}): ReactElement {
  const {t} = useTranslation();
  useAtomValue(currentMinuteAtom);
  const {streakCurrent, streakBest} = profile;
  const days = getStreakWeek(profile, new Date());
  const streakDays = days.filter(day => day.isInStreak);
  const weekdayInitials = t('profile.streak.weekdayInitials').split(' ');
  return (
    <View className="mx-5 mb-1 mt-3 gap-3 rounded-card bg-surface p-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="flex-row items-center gap-2">
          <Flame
            size={22}
            color={streakCurrent > 0 ? color['uncertain-pin'] : color.tertiary}
          />
          <AppText variant="heading">
            {streakCurrent > 0
              ? t('profile.streak.current', {count: streakCurrent})
              : t('profile.streak.none')}
          </AppText>
        </View>
        {streakBest > 0 && (
          <AppText variant="caption" color="secondary">
            {t('profile.streak.best', {count: streakBest})}
          </AppText>
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={t('profile.streak.week', {count: streakDays.length})}
        className="flex-row justify-between">
        {days.map(({isInStreak, isToday}, index) => (
          <View key={index} className="items-center gap-1">
            <View
              className={mergeClassNames(
                'size-8 items-center justify-center rounded-full border-2 border-white bg-white',
                isToday && 'border-accent',
                isInStreak && 'border-accent bg-accent',
              )}>
              {isInStreak && (
                <Check size={16} strokeWidth={3} color={color.primary} />
              )}
            </View>
            <AppText
              variant="caption"
              color={isToday ? 'primary' : 'secondary'}
              className={mergeClassNames(isToday && 'font-semibold')}>
              {weekdayInitials[index]}
            </AppText>
          </View>
        ))}
      </View>
      {!streakDays.some(day => day.isToday) && (
        <AppText variant="caption" color="secondary">
          {t('profile.streak.hint')}
        </AppText>
      )}
    </View>
  );
}
