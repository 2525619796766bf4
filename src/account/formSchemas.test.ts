import {displayNameSchema, emailSchema, normalizeCode} from './formSchemas';

test.each([
  ['123456', '123456'],
  [' 123 456\n', '123456'],
  ['123-456', '123456'],
  ['123\u00a0456', '123456'],
  ['１２３４５６', '123456'],
  ['Code: 012345. Valid for 10 minutes.', '012345'],
])('the code %j is read as %s', (text, expected) => {
  expect(normalizeCode(text)).toBe(expected);
});

test('an address is accepted with the space that autocomplete appends', () => {
  expect(emailSchema.parse(' kasia@example.com ')).toBe('kasia@example.com');
});

test('spaces do not count toward the minimum length of a name', () => {
  expect(displayNameSchema.safeParse(' ab ').success).toBe(false);
});
