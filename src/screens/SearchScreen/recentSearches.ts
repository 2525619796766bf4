import {atom} from 'jotai';

import {createPersistedAtom} from '@/atoms/createPersistedAtom';

const MAX_RECENT_SEARCH_COUNT = 8;

/** Newest first. */
export const recentSearchesAtom = createPersistedAtom<string[]>(
  'recentSearches',
  () => [],
);

export const recordSearchAtom = atom(null, (_get, set, query: string) => {
  if (query === '') {
    return;
  }
  set(recentSearchesAtom, searches =>
    [
      query,
      ...searches.filter(
        search => search.toLowerCase() !== query.toLowerCase(),
      ),
    ].slice(0, MAX_RECENT_SEARCH_COUNT),
  );
});
