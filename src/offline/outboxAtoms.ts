import {atom, type Getter} from 'jotai';

import {createPersistedAtom} from '@/atoms/createPersistedAtom';
import {userIdAtom} from '@/atoms/session';

import type {Outbox} from './types';

/**
 * Actions and drafts share one key, so that a notice moves between them in one
 * write. An incompatible change to `Outbox` needs a new version and a migration.
 */
export const outboxAtom = createPersistedAtom<Outbox>('outbox.v1', () => ({
  actions: [],
  drafts: [],
}));

// These two keep a change of one list from notifying the other's readers.
const allActionsAtom = atom(get => get(outboxAtom).actions);
const allDraftsAtom = atom(get => get(outboxAtom).drafts);

/** The signed-in account's actions, oldest first. */
export const queuedActionsAtom = atom(get =>
  get(allActionsAtom).filter(({userId}) => userId === get(userIdAtom)),
);

/** The signed-in account's drafts, oldest first. */
export const draftsAtom = atom(get =>
  get(allDraftsAtom).filter(({userId}) => userId === get(userIdAtom)),
);

export const clearAccountOutboxAtom = atom(null, (_get, set, userId: string) =>
  set(outboxAtom, ({actions, drafts}) => ({
    actions: actions.filter(action => action.userId !== userId),
    drafts: drafts.filter(draft => draft.userId !== userId),
  })),
);

export function requireUserId(get: Getter): string {
  const userId = get(userIdAtom);
  if (userId === null) {
    throw new Error('userId is null; only a signed-in user has an outbox');
  }
  return userId;
}
