import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import {BLOCKS_KEY} from '@/api/accountKeys';
import {useApi} from '@/api/ApiContext';
import {type BlockList, listBlocks} from '@/api/generated/api';
import {cursorPaging} from '@/api/paging';

export function useBlocks(): UseInfiniteQueryResult<InfiniteData<BlockList>> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: BLOCKS_KEY,
    queryFn: ({pageParam, signal}) =>
      listBlocks({cursor: pageParam}, {...api, signal}),
  });
}
