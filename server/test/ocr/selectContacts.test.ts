import {describe, expect, it} from 'vitest';

import {selectContacts} from '../../src/ocr/selectContacts.js';
import {createRecognizedLines} from './createRecognizedLines.js';

function findNumbers(text: string): string[] {
  return text.match(/\d{4}/g) ?? [];
}

function selectFromReadings(...readings: string[]): string[] {
  const lines = createRecognizedLines(['']).map(line => ({...line, readings}));
  return selectContacts(lines, findNumbers);
}

describe('selectContacts', () => {
  it('keeps the contact that a clear majority read', () => {
    expect(selectFromReadings('1234', '1284', '1234')).toEqual(['1234']);
  });

  it('drops a contact that wins narrowly', () => {
    expect(selectFromReadings('1234', '1284', '1234', '1284', '1234')).toEqual(
      [],
    );
  });

  it('drops a contact that only one of several readings has', () => {
    expect(selectFromReadings('1234', '123', '134')).toEqual([]);
  });

  it('keeps the certain contact of a line whose other contact is doubtful', () => {
    expect(selectFromReadings('1234 5678', '1234 5670')).toEqual(['1234']);
  });

  it('drops the misread one among tear-off strips', () => {
    const lines = createRecognizedLines(['1284', '1234', '1234', '1234']);

    expect(selectContacts(lines, findNumbers)).toEqual(['1234']);
  });

  it('keeps two consecutive numbers', () => {
    const lines = createRecognizedLines(['1234', '1235']);

    expect(selectContacts(lines, findNumbers)).toEqual(['1234', '1235']);
  });
});
