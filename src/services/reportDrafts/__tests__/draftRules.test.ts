import { DEFAULT_FIELDS, isHazardReport, parseTypedKm } from '../draftRules';

const STAGE_LENGTH_M = 14_160;

test.each([
  ['3.4', 3400],
  ['3,4', 3400],
  [' 3 ', 3000],
  ['3.', 3000],
  [',5', 500],
  ['0', 0],
  ['14.2', STAGE_LENGTH_M],
])('parses the typed km %j as %i m', (typedKm, expectedM) => {
  expect(parseTypedKm(typedKm, STAGE_LENGTH_M)).toBe(expectedM);
});

test.each(['', '.', '-1', '3.4.5', '1e1', 'km 3', '14.3', '3400'])(
  'refuses the typed km %j',
  (typedKm) => {
    expect(parseTypedKm(typedKm, STAGE_LENGTH_M)).toBeNull();
  },
);

test.each([
  [{}, false],
  [{ severity: 3 }, true],
  [{ type: 'blockage' }, true],
  [{ type: 'debris' }, true],
  [{ type: 'crash' }, false],
  [{ severity: 3, hazardOverride: false }, false],
  [{ severity: 1, hazardOverride: true }, true],
] as const)('for %j the report is a hazard: %s', (fields, expected) => {
  expect(isHazardReport({ ...DEFAULT_FIELDS, ...fields })).toBe(expected);
});
