import {matchesConfirmationWord} from './matchesConfirmationWord';

test.each([
  ['delete', 'DELETE'],
  [' Delete ', 'DELETE'],
  ['torles', 'TÖRLÉS'],
  ['to\u0308rle\u0301s', 'TÖRLÉS'],
  ['usun', 'USUŃ'],
])('%j confirms %s', (text, word) => {
  expect(matchesConfirmationWord(text, word)).toBe(true);
});

test.each([
  ['', 'DELETE'],
  ['delet', 'DELETE'],
  ['do not delete', 'DELETE'],
  ['delete', 'USUŃ'],
])('%j does not confirm %s', (text, word) => {
  expect(matchesConfirmationWord(text, word)).toBe(false);
});
