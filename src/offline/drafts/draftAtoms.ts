import {atom} from 'jotai';
import {v4 as createUuid} from 'uuid';

import type {LocalPhoto} from '@/adapters/types';
import {adaptersAtom} from '@/atoms/adapters';

import {outboxAtom, requireUserId} from '../outboxAtoms';
import {createActionBase} from '../queue/actionAtoms';
import {isEditable} from '../queue/actionRules';
import {getPhotoFileName} from '../storedPhotos';
import type {
  Draft,
  NoticeValues,
  PublishAction,
  ValidNoticeValues,
} from '../types';
import {copyUserInput, EMPTY_VALUES} from './draftRules';

export type DraftPosition = Pick<NoticeValues, 'position'> &
  Pick<Draft, 'isPositionUncertain'>;

function buildDraft(id: string, userId: string, values: NoticeValues): Draft {
  return {
    id,
    userId,
    createdAt: new Date().toISOString(),
    values,
    suggestion: values,
    appliedSuggestion: values,
    recognition: {status: 'pending'},
    isPositionUncertain: false,
    hasUnseenContacts: false,
    isOpen: true,
    failure: null,
  };
}

/**
 * Moves `photo` out of the cache directory and resolves to the new draft's id.
 * The draft takes over the user's input from `replacedDraftId`, which the same
 * write removes.
 */
export const createDraftAtom = atom(
  null,
  async (
    get,
    set,
    photo: LocalPhoto,
    {position, isPositionUncertain}: DraftPosition,
    replacedDraftId?: string,
  ): Promise<string> => {
    const draft: Draft = {
      ...buildDraft(createUuid(), requireUserId(get), {
        ...EMPTY_VALUES,
        position,
      }),
      isPositionUncertain,
    };
    await get(adaptersAtom).files.storePhoto(photo, getPhotoFileName(draft.id));
    set(outboxAtom, ({actions, drafts}) => {
      const replaced = drafts.find(({id}) => id === replacedDraftId);
      return {
        actions,
        drafts: [
          ...drafts.filter(other => other !== replaced),
          replaced ? copyUserInput(replaced, draft) : draft,
        ],
      };
    });
    return draft.id;
  },
);

/** Does nothing once the draft is published or discarded. */
export const updateDraftAtom = atom(
  null,
  (_get, set, draftId: string, getChanges: (draft: Draft) => Partial<Draft>) =>
    set(outboxAtom, outbox => ({
      ...outbox,
      drafts: outbox.drafts.map(draft =>
        draft.id === draftId ? {...draft, ...getChanges(draft)} : draft,
      ),
    })),
);

export const removeDraftAtom = atom(null, (_get, set, draftId: string) =>
  set(outboxAtom, outbox => ({
    ...outbox,
    drafts: outbox.drafts.filter(({id}) => id !== draftId),
  })),
);

/** A second call for the same draft, as from a double tap, does nothing. */
export const publishDraftAtom = atom(
  null,
  (get, set, draftId: string, values: ValidNoticeValues) => {
    const {actions, drafts} = get(outboxAtom);
    if (drafts.some(({id}) => id === draftId)) {
      const action: PublishAction = {
        ...createActionBase(get, draftId),
        type: 'publish',
        values,
        region: get(adaptersAtom).locale.getRegion(),
        isDuplicateChecked: false,
      };
      set(outboxAtom, {
        actions: [...actions, action],
        drafts: drafts.filter(({id}) => id !== draftId),
      });
    }
  },
);

/** Turns a queued notice back into a draft. Returns false once it may have been sent. */
export const reopenDraftAtom = atom(
  null,
  (get, set, actionId: string): boolean => {
    const {actions, drafts} = get(outboxAtom);
    const action = actions.find(({id}) => id === actionId);
    if (action?.type !== 'publish' || !isEditable(action)) {
      return false;
    }
    const draft: Draft = {
      ...buildDraft(action.id, action.userId, action.values),
      appliedSuggestion: EMPTY_VALUES,
      suggestion: EMPTY_VALUES,
      bodyContacts: {
        phones: action.values.phones,
        emails: action.values.emails,
      },
      recognition: {status: 'skipped'},
      failure: action.state.status === 'failed' ? action.state.failure : null,
    };
    set(outboxAtom, {
      actions: actions.filter(queued => queued !== action),
      drafts: [...drafts, draft],
    });
    return true;
  },
);
