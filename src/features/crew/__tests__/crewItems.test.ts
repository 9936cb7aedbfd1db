import { buildInvite, buildMember } from '../../../../__integration__/support/factories';
import { buildCrewItems, selectSections, sortMembers } from '../crewItems';

const NOW_MS = Date.parse('2027-03-13T09:00:00Z');

test('used, revoked and expired invites are not listed', () => {
  const openInvite = buildInvite();
  const invites = [
    buildInvite({ usedBy: 'user-2' }),
    buildInvite({ revoked: true }),
    buildInvite({ expiresAt: '2027-03-13T09:00:00Z' }),
    openInvite,
  ];

  expect(selectSections({ members: [], invites }, NOW_MS).invites).toEqual([openInvite]);
});

test('members sort by role, then by name with numbers in numeric order', () => {
  const members = [
    buildMember({ displayName: 'Post 12' }),
    buildMember({ displayName: 'Post 2' }),
    buildMember({ displayName: 'Race control', role: 'HQ' }),
  ];

  expect(sortMembers(members).map(({ displayName }) => displayName)).toEqual([
    'Race control',
    'Post 2',
    'Post 12',
  ]);
});

test('a search matches the role’s full label', () => {
  const ambulance = buildMember({ role: 'MED' });
  const crew = { members: [buildMember(), ambulance], invites: [] };

  expect(selectSections(crew, NOW_MS, 'medical').members).toEqual([ambulance]);
});

test.each([
  [false, 2],
  [true, 3],
])('with areInvitesExpanded %p, %i of three invites are listed', (isExpanded, expectedCount) => {
  const invites = ['AAAAAA', 'BBBBBB', 'CCCCCC'].map((code) => buildInvite({ code }));

  const items = buildCrewItems({ invites, members: [], revokedMembers: [] }, isExpanded);

  expect(items.filter(({ kind }) => kind === 'invite')).toHaveLength(expectedCount);
});
