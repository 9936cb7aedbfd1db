import { buildStage } from '../../../../__integration__/support/factories';
import { getStageDefaults, suggestStageName } from '../stageDefaults';

const WANNE = buildStage({ number: 1, name: 'Wanne' });
const WANNE_2 = buildStage({ number: 3, name: 'Wanne 2' });

test('a new stage takes the lowest free number', () => {
  expect(getStageDefaults({ kind: 'add' }, [WANNE, WANNE_2]).number).toBe('2');
});

test('another run takes a later number and the next run’s name', () => {
  expect(getStageDefaults({ kind: 'anotherRun', stage: WANNE_2 }, [WANNE, WANNE_2])).toEqual({
    number: '4',
    name: 'Wanne 3',
  });
});

test.each([
  ['SS4 Mont Rigi', 'Mont Rigi'],
  ['SS2/4 Ässämäki', 'Ässämäki'],
  ['ES 12 - Puget', 'Puget'],
  ['SS 12', 'SS 12'],
  ['SS 3/6', 'SS 3/6'],
  ['Esneux 2', 'Esneux 2'],
  [null, 'La Gleize'],
  ['a'.repeat(100), 'a'.repeat(80)],
])('the route name %p suggests %p', (routeName, expected) => {
  expect(suggestStageName(routeName, 'La_Gleize.GPX')).toBe(expected);
});
