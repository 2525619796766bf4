import {createContext} from 'react';

import {useRequiredContext} from '@/hooks/useRequiredContext';

import type {Adapters} from './types';

export const AdaptersContext = createContext<Adapters | null>(null);
AdaptersContext.displayName = 'AdaptersContext';

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext);
}
