import {useIsFocused} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {LEADERBOARD_KEY} from '@/api/accountKeys';
import {useApi} from '@/api/ApiContext';
import {
  getLeaderboard,
  type Leaderboard,
  type LeaderboardPeriod,
} from '@/api/generated/api';

export function useLeaderboard(
  period: LeaderboardPeriod,
): UseQueryResult<Leaderboard> {
  const api = useApi();
  return useQuery({
    queryKey: [...LEADERBOARD_KEY, period],
    queryFn: ({signal}) => getLeaderboard({period}, {...api, signal}),
    // The tab stays mounted; this refetches each time it is opened.
    subscribed: useIsFocused(),
    staleTime: 0,
  });
}
