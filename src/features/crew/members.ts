import type { Member } from '../../services/api/types';

export function getMemberName({ displayName, email }: Member): string {
  return displayName ?? email;
}

export function isLastHq(member: Member, members: Member[]): boolean {
  const activeHqs = members.filter(({ role, active }) => role === 'HQ' && active);
  return activeHqs.length === 1 && activeHqs[0]?.userId === member.userId;
}
