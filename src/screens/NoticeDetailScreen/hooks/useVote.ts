import {useAtomValue, useStore} from 'jotai';

import type {Notice, VoteValue} from '@/api/generated/api';
import {userIdAtom} from '@/atoms/session';
import {useRequireSignIn} from '@/hooks/useRequireSignIn';
import {queuedActionsAtom} from '@/offline/outboxAtoms';
import {enqueueVoteAtom} from '@/offline/queue/actionAtoms';
import {isPending} from '@/offline/queue/actionRules';
import type {VoteAction} from '@/offline/types';
import {applyVote} from '@/utils/noticeRules';

interface Vote {
  /** The notice as it will be once the queued vote has arrived. */
  optimisticNotice: Notice;
  queuedVote: VoteAction | undefined;
  castVote: (value: VoteValue) => void;
}

export function useVote(notice: Notice): Vote {
  const store = useStore();
  const requireSignIn = useRequireSignIn();
  const queuedVote = useAtomValue(queuedActionsAtom)
    .filter(action => action.type === 'vote')
    .filter(action => action.noticeId === notice.id)
    .pop();

  const castVote = (value: VoteValue): void =>
    requireSignIn(() => {
      // A guest may turn out to be the poster.
      if (store.get(userIdAtom) !== notice.posterId) {
        store.set(enqueueVoteAtom, {
          noticeId: notice.id,
          noticeTitle: notice.title,
          value,
        });
      }
    });

  return {
    optimisticNotice:
      queuedVote && isPending(queuedVote)
        ? applyVote(notice, queuedVote.value)
        : notice,
    queuedVote,
    castVote,
  };
}
