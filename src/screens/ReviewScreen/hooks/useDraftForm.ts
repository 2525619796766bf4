import {useSetAtom} from 'jotai';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import {showSubmitError} from '@/components/form/showSubmitError';
import {
  type NoticeFormState,
  useNoticeForm,
} from '@/components/noticeForm/useNoticeForm';
import {updateDraftAtom} from '@/offline/drafts/draftAtoms';
import {applySuggestion, listChangedFields} from '@/offline/drafts/draftRules';
import {restoreApiError} from '@/offline/queue/actionRules';
import type {Draft} from '@/offline/types';

/** A notice form that saves every change to `draft` and takes in its suggestions. */
export function useDraftForm(draft: Draft): NoticeFormState {
  const {t} = useTranslation();
  const updateDraft = useSetAtom(updateDraftAtom);
  const form = useNoticeForm(draft.values);
  const {subscribe} = form;

  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values}) =>
          updateDraft(draft.id, () => ({
            // The form mutates its own object.
            values: {...values},
            failure: null,
          })),
      }),
    [draft.id, subscribe, updateDraft],
  );

  const openDraft = useEffectEvent(() => {
    updateDraft(draft.id, () => ({isOpen: true}));
    if (draft.failure !== null) {
      showSubmitError(t, form, restoreApiError(draft.failure));
    }
  });
  useEffect(() => openDraft(), []);

  const fillFields = useEffectEvent(() => {
    const typedValues = {...form.getValues()};
    const {values, appliedSuggestion, bodyContacts, hasUnseenContacts} =
      applySuggestion({
        ...draft,
        values: typedValues,
      });
    updateDraft(draft.id, () => ({
      values,
      appliedSuggestion,
      bodyContacts,
      hasUnseenContacts,
    }));
    for (const name of listChangedFields(typedValues, values)) {
      form.setValue(name, values[name], {
        shouldValidate: form.getFieldState(name).invalid,
      });
    }
  });
  useEffect(() => fillFields(), [draft.suggestion]);

  return form;
}
