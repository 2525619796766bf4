import {useMemo, useState} from 'react';

import type {Notice} from '@/api/generated/api';

interface HeldArrivals {
  visibleNotices: Notice[];
  heldCount: number;
}

/**
 * While `isHolding`, withholds each new notice that would push a listed one
 * down. Notices after the last listed one, such as the next page, are shown.
 */
export function useHeldArrivals(
  notices: Notice[],
  isHolding: boolean,
): HeldArrivals {
  const [listedIds, setListedIds] = useState<Set<string> | null>(null);

  const visibleNotices = useMemo(() => {
    if (!isHolding || listedIds === null) {
      return notices;
    }
    const lastListedIndex = notices
      .map(({id}) => listedIds.has(id))
      .lastIndexOf(true);
    return notices.filter(
      ({id}, index) => index > lastListedIndex || listedIds.has(id),
    );
  }, [isHolding, listedIds, notices]);

  if (!isHolding && listedIds !== null) {
    setListedIds(null);
  }
  if (isHolding && visibleNotices.some(({id}) => !listedIds?.has(id))) {
    setListedIds(new Set(visibleNotices.map(({id}) => id)));
  }

  return {visibleNotices, heldCount: notices.length - visibleNotices.length};
}
