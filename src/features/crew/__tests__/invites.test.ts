import { buildEvent, buildInvite } from '../../../../__integration__/support/factories';
import { formatExpiry, formatInvitation, getDefaultExpiry, getExpiryError } from '../invites';

const NOW_MS = Date.parse('2027-03-13T09:00:00Z');

test.each([
  ['2027-03-14', '2027-03-14T22:59:00Z'],
  ['2027-03-28', '2027-03-28T21:59:00Z'],
  ['2027-03-01', '2027-03-14T09:00:00Z'],
  ['2030-01-01', '2028-03-12T09:00:00Z'],
])('for a Brussels event that ends on %s, the default expiry is %s', (endDate, expected) => {
  expect(getDefaultExpiry(buildEvent({ endDate }), NOW_MS)).toEqual(new Date(expected));
});

test('an expiry over a year ahead is refused', () => {
  expect(getExpiryError(new Date('2028-04-01'), NOW_MS)).toMatch(/a year at most/);
});

test.each([
  ['2027-03-13T17:00:00Z', 'today at 18:00'],
  ['2027-03-13T23:30:00Z', '14 March at 00:30'],
  ['2028-01-05T11:00:00Z', '5 January 2028 at 12:00'],
])('the expiry %s reads %p in Brussels', (expiresAt, expected) => {
  expect(formatExpiry(expiresAt, 'Europe/Brussels', NOW_MS)).toBe(expected);
});

test('the shared text names the event, the role, the code and the expiry', () => {
  const invite = buildInvite({ role: 'REC', code: 'K7M4QX', expiresAt: '2027-03-13T17:00:00Z' });

  expect(formatInvitation(invite, buildEvent())).toMatch(
    /Test Rally as Recovery.*K7M4QX.*13 March 2027 at 18:00/s,
  );
});
