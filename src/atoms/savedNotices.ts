import {atom} from 'jotai';

import {createPersistedAtom} from './createPersistedAtom';

/** The most ids that one batch request and one subscription accept. */
export const MAX_SAVED_NOTICE_COUNT = 100;

export interface SavedNotice {
  id: string;
  posterId: string;
  /** Names the job after its notice has been removed. */
  title: string;
}

/** Newest first. It belongs to the device, so it outlives a session. */
export const savedNoticesAtom = createPersistedAtom<SavedNotice[]>(
  'savedNotices',
  () => [],
);

export const unsaveNoticeAtom = atom(null, (_get, set, noticeId: string) =>
  set(savedNoticesAtom, notices => notices.filter(({id}) => id !== noticeId)),
);

export const unsaveNoticesByPosterAtom = atom(
  null,
  (_get, set, posterId: string) =>
    set(savedNoticesAtom, notices =>
      notices.filter(notice => notice.posterId !== posterId),
    ),
);
