import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import type {LeaderboardEntry} from '@/api/generated/api';
import {userIdAtom} from '@/atoms/session';

export interface EntryProps {
  entry: LeaderboardEntry;
  onOpenMenu: (entry: LeaderboardEntry) => void;
}

interface EntryView {
  name: string;
  xp: string;
  accessibilityLabel: string;
  avatar: {name: string; isCurrentUser: boolean};
  /** Only another user who is not blocked can be reported or blocked. */
  hasMenu: boolean;
}

export function useEntryView(entry: LeaderboardEntry): EntryView {
  const {t} = useTranslation();
  const isCurrentUser = useAtomValue(userIdAtom) === entry.userId;
  const name = entry.isBlocked
    ? t('leaderboard.blockedUser')
    : entry.displayName ?? t('common.unnamedUser');
  const xp = t('profile.xp', {points: entry.points});
  return {
    name,
    xp,
    accessibilityLabel: t('leaderboard.entry', {
      position: entry.position,
      name,
      xp,
    }),
    avatar: {name: entry.isBlocked ? '–' : name, isCurrentUser},
    hasMenu: !isCurrentUser && !entry.isBlocked,
  };
}
