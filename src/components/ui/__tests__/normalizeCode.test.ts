import { normalizeCode } from '../normalizeCode';

test.each([
  ['lower case', 'k7m4qx'],
  ['a dash', 'K7M-4QX'],
  ['spaces and a line end', ' K7M 4QX\n'],
  ['excess characters', 'K7M4QX99'],
])('an invite code with %s is normalised', (_, text) => {
  expect(normalizeCode(text, 'alphanumeric')).toBe('K7M4QX');
});

test('a sign-in code keeps only its digits, leading zeros included', () => {
  expect(normalizeCode('Code: 012 345', 'digits')).toBe('012345');
});
