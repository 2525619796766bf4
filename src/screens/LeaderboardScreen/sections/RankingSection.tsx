import {useNavigation, useScrollToTop} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {FlatList} from 'react-native';

import type {LeaderboardEntry, LeaderboardPeriod} from '@/api/generated/api';
import TrophyIllustration from '@/assets/illustrations/trophy.svg';
import EmptyState from '@/components/EmptyState';
import QueryList from '@/components/QueryList';

import EntryMenu from '../components/EntryMenu';
import EntryRow from '../components/EntryRow';
import OwnPositionBar from '../components/OwnPositionBar';
import Podium, {PODIUM_SIZE} from '../components/Podium';
import {useLeaderboard} from '../hooks/useLeaderboard';

export default function RankingSection({
  period,
}: {
  period: LeaderboardPeriod;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useLeaderboard(period);
  const [menu, setMenu] = useState<{
    entry: LeaderboardEntry;
    isVisible: boolean;
  } | null>(null);
  const listRef = useRef<FlatList<LeaderboardEntry>>(null);
  useScrollToTop(listRef);

  const entries = query.data?.items ?? [];
  const hasEntries = entries.length > 0;
  const openMenu = (entry: LeaderboardEntry): void =>
    setMenu({entry, isVisible: true});

  return (
    <>
      <QueryList
        ref={listRef}
        query={query}
        items={entries.slice(PODIUM_SIZE)}
        getItemKey={entry => entry.userId}
        renderItem={entry => <EntryRow entry={entry} onOpenMenu={openMenu} />}
        skeleton="avatar"
        header={
          hasEntries ? (
            <Podium entries={entries} onOpenMenu={openMenu} />
          ) : undefined
        }
        emptyState={
          hasEntries ? null : (
            <EmptyState
              illustration={TrophyIllustration}
              title={t(`leaderboard.empty.${period}`)}
              description={t('leaderboard.empty.description')}
              action={{
                label: t('common.tab.Capture'),
                icon: Camera,
                onPress: () => navigation.navigate('Main', {screen: 'Capture'}),
              }}
            />
          )
        }
      />
      {hasEntries && <OwnPositionBar entry={query.data?.me ?? null} />}
      {menu && (
        <EntryMenu
          {...menu}
          onClose={() => setMenu({...menu, isVisible: false})}
        />
      )}
    </>
  );
}
