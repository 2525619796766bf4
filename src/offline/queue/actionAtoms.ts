import {atom, type Getter} from 'jotai';
import {v4 as createUuid} from 'uuid';

import {outboxAtom, queuedActionsAtom, requireUserId} from '../outboxAtoms';
import type {
  CommentAction,
  PublishAction,
  QueuedAction,
  VoteAction,
} from '../types';
import {isEditable} from './actionRules';

type NewVoteAction = Pick<VoteAction, 'noticeId' | 'noticeTitle' | 'value'>;
type NewCommentAction = Pick<
  CommentAction,
  'noticeId' | 'noticeTitle' | 'comment'
>;

export function createActionBase(
  get: Getter,
  id: string = createUuid(),
): Pick<QueuedAction, 'id' | 'userId' | 'performedAt' | 'state'> {
  return {
    id,
    userId: requireUserId(get),
    performedAt: new Date().toISOString(),
    state: {status: 'waiting'},
  };
}

const changeActionsAtom = atom(
  null,
  (_get, set, change: (actions: QueuedAction[]) => QueuedAction[]) =>
    set(outboxAtom, outbox => ({...outbox, actions: change(outbox.actions)})),
);

/** Keeps the action's index, and does nothing once it has left the queue. */
export const replaceActionAtom = atom(
  null,
  (_get, set, replacement: QueuedAction) =>
    set(changeActionsAtom, actions =>
      actions.map(action =>
        action.id === replacement.id ? replacement : action,
      ),
    ),
);

export const removeActionAtom = atom(null, (_get, set, actionId: string) =>
  set(changeActionsAtom, actions => actions.filter(({id}) => id !== actionId)),
);

/** Replaces the account's unsent votes on the same notice. */
export const enqueueVoteAtom = atom(null, (get, set, vote: NewVoteAction) => {
  const action: VoteAction = {...createActionBase(get), type: 'vote', ...vote};
  const isSuperseded = (earlier: QueuedAction): boolean =>
    earlier.type === 'vote' &&
    earlier.userId === action.userId &&
    earlier.noticeId === action.noticeId &&
    isEditable(earlier);
  set(changeActionsAtom, actions => [
    ...actions.filter(earlier => !isSuperseded(earlier)),
    action,
  ]);
});

export const enqueueCommentAtom = atom(
  null,
  (get, set, comment: NewCommentAction) =>
    set(changeActionsAtom, actions => [
      ...actions,
      {...createActionBase(get), type: 'comment', ...comment},
    ]),
);

/** Returns false when the comment was sent while the user was editing it. */
export const editCommentAtom = atom(
  null,
  (get, set, {id, comment}: Pick<CommentAction, 'id' | 'comment'>): boolean => {
    const action = get(queuedActionsAtom).find(queued => queued.id === id);
    if (action?.type !== 'comment' || !isEditable(action)) {
      return false;
    }
    set(replaceActionAtom, {...action, comment, state: {status: 'waiting'}});
    return true;
  },
);

/** Queues a failed action again. Like any change to the queue, it ends the backoff. */
export const retryActionAtom = atom(null, (_get, set, actionId: string) =>
  set(changeActionsAtom, actions =>
    actions.map(action =>
      action.id === actionId && action.state.status === 'failed'
        ? {...action, state: {status: 'waiting'}}
        : action,
    ),
  ),
);

/** The user answered "Same sign?" with no. */
export const dismissDuplicateAtom = atom(
  null,
  (_get, set, action: PublishAction) =>
    set(replaceActionAtom, {
      ...action,
      isDuplicateChecked: true,
      state: {status: 'waiting'},
    }),
);

/** The user answered "Same sign?" with yes. Nobody can vote on their own notice. */
export const confirmDuplicateAtom = atom(
  null,
  (_get, set, {id, userId, state}: PublishAction) => {
    if (state.status !== 'duplicate') {
      throw new Error(`state.status is "${state.status}", not "duplicate"`);
    }
    const {existingNotice} = state;
    if (existingNotice.posterId !== userId) {
      set(enqueueVoteAtom, {
        noticeId: existingNotice.id,
        noticeTitle: existingNotice.title,
        value: 'open',
      });
    }
    set(removeActionAtom, id);
  },
);
