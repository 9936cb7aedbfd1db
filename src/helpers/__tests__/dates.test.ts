import { formatClockTime, formatDateRange, getCalendarDate } from '../dates';

test('formats a time in the timezone of the event on a 24-hour clock', () => {
  expect(formatClockTime('2027-03-13T23:05:07Z', 'Europe/Brussels')).toBe('00:05:07');
});

test('formats a time when the phone does not know the timezone', () => {
  expect(formatClockTime('2027-03-13T23:05:07Z', 'Europe/Unknown')).toMatch(/^\d\d:\d\d:07/);
});

test('takes the calendar date from the timezone of the event', () => {
  expect(getCalendarDate('2027-03-13T23:05:07Z', 'Europe/Brussels')).toBe('2027-03-14');
});

test.each([
  ['2027-04-24', '2027-04-24', '24 April 2027'],
  ['2027-03-13', '2027-03-14', '13–14 March 2027'],
  ['2027-05-31', '2027-06-01', '31 May – 1 June 2027'],
  ['2027-12-31', '2028-01-01', '31 December 2027 – 1 January 2028'],
])('formats the range from %s to %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});
