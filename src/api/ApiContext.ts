import {createContext} from 'react';

import {useRequiredContext} from '@/hooks/useRequiredContext';

import type {RequestOptions} from './sendRequest';

export const ApiContext = createContext<RequestOptions | null>(null);
ApiContext.displayName = 'ApiContext';

/** The last argument of a generated API function: `getNotice(id, api)`. */
export function useApi(): RequestOptions {
  return useRequiredContext(ApiContext);
}
