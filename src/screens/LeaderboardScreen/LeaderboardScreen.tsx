import {useAtomValue} from 'jotai';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {LeaderboardPeriod} from '@/api/generated/api';
import TrophyIllustration from '@/assets/illustrations/trophy.svg';
import {userIdAtom} from '@/atoms/session';
import AppText from '@/components/AppText';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import SegmentedControl from '@/components/SegmentedControl';
import SignInInvitation from '@/components/SignInInvitation';

import RankingSection from './sections/RankingSection';

const PERIODS = Object.values(LeaderboardPeriod);

export default function LeaderboardScreen(): ReactElement {
  const {t} = useTranslation();
  const isSignedIn = useAtomValue(userIdAtom) !== null;
  const [period, setPeriod] = useState<LeaderboardPeriod>('weekly');
  const title = t('common.tab.Leaderboard');
  return (
    <SafeAreaScreen safeEdges={['top']}>
      <View className="gap-3 px-5 pb-1 pt-3">
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        {isSignedIn && (
          <SegmentedControl
            role="tablist"
            label={title}
            options={PERIODS}
            getOptionLabel={option => t(`leaderboard.period.${option}`)}
            value={period}
            onChange={setPeriod}
          />
        )}
      </View>
      {isSignedIn ? (
        <RankingSection key={period} period={period} />
      ) : (
        <SignInInvitation
          illustration={TrophyIllustration}
          title={t('leaderboard.guest.title')}
          description={t('leaderboard.guest.description')}
        />
      )}
    </SafeAreaScreen>
  );
}
