import {useQuery} from '@tanstack/react-query';

import {useApi} from '@/api/ApiContext';
import type {Notice} from '@/api/generated/api';
import {getNoticeQueryOptions} from '@/hooks/useNotice';

const POLL_INTERVAL_MS = 3_000;

interface ModeratedNotice {
  notice: Notice | null | undefined;
  isChecking: boolean;
}

function isAwaitingCheck(notice: Notice | null | undefined): boolean {
  return notice?.status === 'Pending' && !notice.isAwaitingModerator;
}

/** The result normally arrives as a live event; polling covers a dropped socket. */
export function useModeratedNotice(noticeId: string): ModeratedNotice {
  const api = useApi();
  const {data: notice} = useQuery({
    ...getNoticeQueryOptions(api, noticeId),
    refetchInterval: ({state}) =>
      isAwaitingCheck(state.data) && POLL_INTERVAL_MS,
  });
  return {notice, isChecking: isAwaitingCheck(notice)};
}
