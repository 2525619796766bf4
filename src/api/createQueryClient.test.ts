import {AxiosError} from 'axios';

import {createQueryClient} from './createQueryClient';
import {convertRequestError} from './errors';

async function countAttempts(errorCode: string): Promise<number> {
  const queryFn = jest
    .fn()
    .mockRejectedValue(convertRequestError(new AxiosError('', errorCode)));
  await createQueryClient().prefetchQuery({
    queryKey: ['search'],
    queryFn,
    retryDelay: 0,
    gcTime: Infinity,
  });
  return queryFn.mock.calls.length;
}

test('a query is retried twice after a network error', async () => {
  expect(await countAttempts(AxiosError.ERR_NETWORK)).toBe(3);
});

test('a query is not retried after a timeout', async () => {
  expect(await countAttempts(AxiosError.ECONNABORTED)).toBe(1);
});
