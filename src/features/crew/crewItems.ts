import { formatCount, joinDetails } from '../../helpers/format';
import { ROLE_LABELS, ROLES } from '../../helpers/labels';
import { createSearchMatcher } from '../../helpers/search';
import type { Crew } from '../../hooks/crew/useCrew';
import type { Invite, Member } from '../../services/api/types';
import { isInviteOpen } from './invites';
import { getMemberName } from './members';

/** More open invites than this are collapsed, so that the members stay within reach. */
const COLLAPSED_INVITE_COUNT = 2;

export type CrewItem = { key: string } & (
  | { kind: 'heading'; title: string }
  | { kind: 'invite'; invite: Invite; isNewest: boolean }
  | { kind: 'inviteToggle'; inviteCount: number }
  | { kind: 'member'; member: Member; isFirst: boolean; isLast: boolean }
);

type CrewSections = { invites: Invite[]; members: Member[]; revokedMembers: Member[] };

/** Pads each number, so that "Post 2" sorts before "Post 12". */
function getSortName(member: Member): string {
  return getMemberName(member).replace(/\d+/g, (digits) => digits.padStart(6, '0'));
}

export function sortMembers(members: Member[]): Member[] {
  const collator = new Intl.Collator();
  return [...members].sort(
    (first, second) =>
      ROLES.indexOf(first.role) - ROLES.indexOf(second.role) ||
      collator.compare(getSortName(first), getSortName(second)),
  );
}

export function selectSections(crew: Crew, nowMs: number, query = ''): CrewSections {
  const isMatch = createSearchMatcher(query);
  const members = crew.members.filter(({ displayName, email, role }) =>
    isMatch(joinDetails(displayName, email, role, ROLE_LABELS[role])),
  );
  return {
    invites: crew.invites
      .filter((invite) => isInviteOpen(invite, nowMs))
      .filter(({ code, role }) => isMatch(joinDetails(code, role, ROLE_LABELS[role]))),
    members: members.filter(({ active }) => active),
    revokedMembers: members.filter(({ active }) => !active),
  };
}

/** "5 members · 1 open invite" */
export function formatCrewSummary({ members, invites }: CrewSections): string {
  return joinDetails(
    formatCount(members.length, 'member'),
    invites.length > 0 && formatCount(invites.length, 'open invite'),
  );
}

function addHeading(title: string, items: CrewItem[]): CrewItem[] {
  return items.length === 0 ? [] : [{ kind: 'heading', key: title, title }, ...items];
}

function buildInviteItems(invites: Invite[], isExpanded: boolean): CrewItem[] {
  const items = (isExpanded ? invites : invites.slice(0, COLLAPSED_INVITE_COUNT)).map(
    (invite, index): CrewItem => ({
      kind: 'invite',
      key: invite.code,
      invite,
      isNewest: index === 0,
    }),
  );
  if (invites.length <= COLLAPSED_INVITE_COUNT) return items;
  return [...items, { kind: 'inviteToggle', key: 'inviteToggle', inviteCount: invites.length }];
}

function buildMemberItems(members: Member[]): CrewItem[] {
  return members.map((member, index) => ({
    kind: 'member',
    key: member.userId,
    member,
    isFirst: index === 0,
    isLast: index === members.length - 1,
  }));
}

/** Flattens the sections into the rows of one virtualised list. */
export function buildCrewItems(sections: CrewSections, areInvitesExpanded: boolean): CrewItem[] {
  return [
    ...addHeading('Open invites', buildInviteItems(sections.invites, areInvitesExpanded)),
    ...addHeading('Members', buildMemberItems(sections.members)),
    ...addHeading('Access revoked', buildMemberItems(sections.revokedMembers)),
  ];
}
