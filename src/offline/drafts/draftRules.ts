import type {OcrResult} from '@/api/generated/api';
import {getDistanceKm} from '@/utils/distance';
import {formatPhoneNumber} from '@/utils/formatPhoneNumber';

import type {Draft, NoticeValues} from '../types';

/** A pin that moves this far may be in another country. */
const RECOGNITION_RADIUS_KM = 5;

export const EMPTY_VALUES: NoticeValues = {
  title: '',
  body: '',
  businessName: '',
  category: null,
  phones: [],
  emails: [],
  position: null,
};

type FieldName = keyof NoticeValues;

/** A blank contact row is no input. */
const serializeValue = (value: NoticeValues[FieldName]): string =>
  JSON.stringify(Array.isArray(value) ? value.filter(Boolean) : value);

export function listChangedFields(
  before: NoticeValues,
  after: NoticeValues,
): FieldName[] {
  return (Object.keys(EMPTY_VALUES) as FieldName[]).filter(
    name => serializeValue(before[name]) !== serializeValue(after[name]),
  );
}

/** A national phone number depends on the pin's country, so a distant pin means reading again. */
export function needsRecognition({recognition, values}: Draft): boolean {
  if (recognition.status !== 'done') {
    return recognition.status === 'pending';
  }
  return (
    values.position !== null &&
    (recognition.position === null ||
      getDistanceKm(recognition.position, values.position) >
        RECOGNITION_RADIUS_KM)
  );
}

export function convertOcrResult(result: OcrResult): Partial<NoticeValues> {
  return {
    title: result.suggestedTitle,
    body: result.text,
    category: result.suggestedCategory,
    phones: result.phones.map(formatPhoneNumber),
    emails: result.emails,
  };
}

/** Copies the latest suggestion into the fields that the user has not changed. */
export function applySuggestion(draft: Draft): Draft {
  const {values, suggestion, appliedSuggestion} = draft;
  const userFields = listChangedFields(appliedSuggestion, values);
  const filledFields = listChangedFields(appliedSuggestion, suggestion).filter(
    name => !userFields.includes(name),
  );
  const hasNewContacts = (['phones', 'emails'] as const).some(
    name => filledFields.includes(name) && suggestion[name].length > 0,
  );
  return {
    ...draft,
    values: {
      ...values,
      ...Object.fromEntries(filledFields.map(name => [name, suggestion[name]])),
    },
    appliedSuggestion: suggestion,
    bodyContacts: userFields.includes('body')
      ? draft.bodyContacts
      : {phones: suggestion.phones, emails: suggestion.emails},
    hasUnseenContacts:
      draft.hasUnseenContacts || (hasNewContacts && userFields.length > 0),
  };
}

/**
 * Returns `retaken` with the fields that the user changed in `previous`. What
 * was read from the previous photo is dropped; its pin stays if `retaken` has none.
 */
export function copyUserInput(previous: Draft, retaken: Draft): Draft {
  const {suggestion, isPositionUncertain} =
    retaken.suggestion.position === null ? previous : retaken;
  return applySuggestion({
    ...retaken,
    values: previous.values,
    appliedSuggestion: previous.appliedSuggestion,
    bodyContacts: previous.bodyContacts,
    suggestion: {...retaken.suggestion, position: suggestion.position},
    isPositionUncertain,
  });
}
