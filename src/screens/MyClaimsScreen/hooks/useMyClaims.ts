import {useIsFocused} from '@react-navigation/native';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import {MY_CLAIMS_KEY} from '@/api/accountKeys';
import {useApi} from '@/api/ApiContext';
import {type ClaimList, listMyClaims} from '@/api/generated/api';
import {cursorPaging} from '@/api/paging';

export function useMyClaims(): UseInfiniteQueryResult<InfiniteData<ClaimList>> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: MY_CLAIMS_KEY,
    queryFn: ({pageParam, signal}) =>
      listMyClaims({cursor: pageParam}, {...api, signal}),
    // Each claim holds a copy of its notice, so it is refetched on return from an edit.
    subscribed: useIsFocused(),
    staleTime: 0,
  });
}
