import { getStatusWarning } from '../statusChange';

test.each([
  ['closed', 'idle', false],
  ['closed', 'requested', true],
  ['closed', 'approved', true],
  ['closed', 'cleared', true],
  ['closed', 'unknown', true],
  ['live', 'idle', false],
  ['live', 'requested', false],
  ['live', 'approved', false],
  ['live', 'cleared', true],
] as const)('setting %s in the phase %s needs confirmation: %p', (status, phase, expected) => {
  expect(getStatusWarning(status, phase) !== null).toBe(expected);
});
