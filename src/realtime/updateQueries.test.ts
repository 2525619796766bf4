import {QueryClient} from '@tanstack/react-query';

import {updateQueries} from './updateQueries';

test('an update leaves an invalidated query due for its refetch', async () => {
  const queryClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  const queryKey = ['count'];
  queryClient.setQueryData(queryKey, 1);
  await queryClient.invalidateQueries({queryKey});

  updateQueries<number>(queryClient, queryKey, () => 2);

  expect(queryClient.getQueryState(queryKey)).toMatchObject({
    data: 2,
    isInvalidated: true,
  });
});
