import type {QueryClient} from '@tanstack/react-query';

import {LEADERBOARD_KEY} from '@/api/accountKeys';
import type {Leaderboard} from '@/api/generated/api';
import {updateQueries} from '@/realtime/updateQueries';

/** Covers the period that is not on screen, which a block does not refetch. */
export function hideLeaderboardName(
  queryClient: QueryClient,
  userId: string,
): void {
  updateQueries<Leaderboard>(queryClient, LEADERBOARD_KEY, leaderboard => ({
    ...leaderboard,
    items: leaderboard.items.map(entry =>
      entry.userId === userId
        ? {...entry, displayName: null, isBlocked: true}
        : entry,
    ),
  }));
}
