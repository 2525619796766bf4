import {useFocusEffect} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import {useCallback} from 'react';

import {followedNoticeIdsAtom} from './atoms';

/**
 * Follows notices at any distance while the calling screen is focused.
 * `noticeIds` must be referentially stable.
 */
export function useRealtimeNotices(noticeIds: string[]): void {
  const setNoticeIds = useSetAtom(followedNoticeIdsAtom);
  useFocusEffect(
    useCallback(() => {
      setNoticeIds(noticeIds);
      // The next screen may have set its own ids before this one blurs.
      return () =>
        setNoticeIds(current => (current === noticeIds ? undefined : current));
    }, [noticeIds, setNoticeIds]),
  );
}
