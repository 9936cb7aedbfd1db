import { buildEvent } from '../../../../__integration__/support/factories';
import { groupEvents } from '../groupEvents';

const NOW_MS = Date.parse('2027-03-13T12:00:00Z');

const buildOneDayEvent = (date: string) => buildEvent({ id: date, startDate: date, endDate: date });

test.each(['2027-03-13T08:00:00Z', '2027-03-14T20:00:00Z'])(
  'an event on 13 and 14 March is today at %s',
  (time) => {
    const event = buildEvent({ startDate: '2027-03-13', endDate: '2027-03-14' });

    expect(groupEvents([event], Date.parse(time))).toEqual({
      today: [event],
      upcoming: [],
      past: [],
    });
  },
);

test('the date is taken in the timezone of the event', () => {
  const event = { ...buildOneDayEvent('2027-03-14'), timezone: 'Pacific/Auckland' };

  expect(groupEvents([event], NOW_MS).today).toEqual([event]);
});

test('the next event comes first among upcoming ones', () => {
  const [june, april] = ['2027-06-05', '2027-04-24'].map(buildOneDayEvent);

  expect(groupEvents([june, april], NOW_MS).upcoming).toEqual([april, june]);
});

test('the latest event comes first among past ones', () => {
  const [january, february] = ['2027-01-09', '2027-02-06'].map(buildOneDayEvent);

  expect(groupEvents([january, february], NOW_MS).past).toEqual([february, january]);
});
