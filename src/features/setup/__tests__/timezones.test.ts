import { searchTimezones } from '../timezones';

const TIMEZONES = ['America/Sao_Paulo', 'Europe/Brussels', 'Europe/Helsinki', 'UTC'];

test.each(['são paulo', 'Sao_Paulo', 'AMERICA/sao'])('%p finds America/Sao_Paulo', (query) => {
  expect(searchTimezones(TIMEZONES, query, [])).toEqual(['America/Sao_Paulo']);
});

test('a preferred timezone comes first, and only if it matches', () => {
  expect(searchTimezones(TIMEZONES, 'europe', ['UTC', 'Europe/Helsinki'])).toEqual([
    'Europe/Helsinki',
    'Europe/Brussels',
  ]);
});
