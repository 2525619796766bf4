import {BUDAPEST} from '../../../test/support/fixtures';
import type {Draft, NoticeValues} from '../types';
import {
  applySuggestion,
  copyUserInput,
  EMPTY_VALUES,
  needsRecognition,
} from './draftRules';

const VIENNA = {lat: 48.2082, lng: 16.3738};
const RECOGNIZED = {title: 'Cook wanted', phones: ['+36 30 123 4567']};

type ValueSets = Partial<
  Record<'values' | 'suggestion' | 'appliedSuggestion', Partial<NoticeValues>>
>;

function buildDraft({values, suggestion, appliedSuggestion}: ValueSets): Draft {
  return {
    id: 'draft',
    userId: 'anna',
    createdAt: new Date().toISOString(),
    values: {...EMPTY_VALUES, ...values},
    suggestion: {...EMPTY_VALUES, ...suggestion},
    appliedSuggestion: {...EMPTY_VALUES, ...appliedSuggestion},
    recognition: {status: 'done', position: BUDAPEST, hasText: true},
    isPositionUncertain: false,
    hasUnseenContacts: false,
    isOpen: true,
    failure: null,
  };
}

describe('applySuggestion', () => {
  test('fills an untouched form', () => {
    expect(applySuggestion(buildDraft({suggestion: RECOGNIZED}))).toMatchObject(
      {values: RECOGNIZED, hasUnseenContacts: false},
    );
  });

  test('keeps typed text and fills the other fields', () => {
    const draft = buildDraft({values: {title: 'Chef'}, suggestion: RECOGNIZED});

    expect(applySuggestion(draft).values).toMatchObject({
      title: 'Chef',
      phones: RECOGNIZED.phones,
    });
  });

  test('marks contacts that arrive after the user has started as unseen', () => {
    const draft = buildDraft({values: {title: 'Chef'}, suggestion: RECOGNIZED});

    expect(applySuggestion(draft).hasUnseenContacts).toBe(true);
  });

  test('does not bring back a contact that the user removed', () => {
    const draft = buildDraft({
      values: {phones: []},
      appliedSuggestion: {phones: ['+49 630 1234567']},
      suggestion: RECOGNIZED,
    });

    expect(applySuggestion(draft).values.phones).toEqual([]);
  });

  test('replaces a number that was read for another country', () => {
    const wrongCountry = {phones: ['+49 630 1234567']};
    const draft = buildDraft({
      values: wrongCountry,
      appliedSuggestion: wrongCountry,
      suggestion: RECOGNIZED,
    });

    expect(applySuggestion(draft).values.phones).toEqual(RECOGNIZED.phones);
  });

  test('keeps the contacts of an edited body when the photo is read again', () => {
    const bodyContacts = {phones: ['+36 30 123 4561'], emails: []};
    const draft = buildDraft({
      values: {body: 'Edited'},
      suggestion: RECOGNIZED,
    });

    expect(applySuggestion({...draft, bodyContacts}).bodyContacts).toEqual(
      bodyContacts,
    );
  });

  test('keeps a pin that the user placed when a fix arrives', () => {
    const draft = buildDraft({
      values: {position: VIENNA},
      suggestion: {position: BUDAPEST},
    });

    expect(applySuggestion(draft).values.position).toEqual(VIENNA);
  });
});

describe('copyUserInput', () => {
  const recognized = {...RECOGNIZED, position: BUDAPEST};
  const previous = buildDraft({
    values: {...recognized, title: 'Chef'},
    suggestion: recognized,
    appliedSuggestion: recognized,
  });

  test('keeps typed text and drops what was read from the previous photo', () => {
    const retaken = buildDraft({suggestion: {position: VIENNA}});

    expect(copyUserInput(previous, retaken).values).toMatchObject({
      title: 'Chef',
      phones: [],
      position: VIENNA,
    });
  });

  test('keeps the pin when the new photo has no position', () => {
    expect(copyUserInput(previous, buildDraft({})).values.position).toEqual(
      BUDAPEST,
    );
  });
});

describe('needsRecognition', () => {
  test('is false after a small adjustment of the pin', () => {
    const position = {...BUDAPEST, lat: BUDAPEST.lat + 0.001};

    expect(needsRecognition(buildDraft({values: {position}}))).toBe(false);
  });

  test('is true after the pin has moved to another city', () => {
    expect(needsRecognition(buildDraft({values: {position: VIENNA}}))).toBe(
      true,
    );
  });
});
