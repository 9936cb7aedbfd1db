import type { ResponseRole, Role } from '../services/api/types';

/** HQ and SC see the Live board and every incident of the event. */
export function isControlRole(role: Role): boolean {
  return role === 'HQ' || role === 'SC';
}

/** Medical and Recovery receive assignments and acknowledge them. */
export function isResponseRole(role: Role): role is ResponseRole {
  return role === 'MED' || role === 'REC';
}

/** RACB requests a release, HQ approves it and the 0 car acknowledges it. */
export function hasClearanceStep(role: Role): boolean {
  return role === 'RACB' || role === 'HQ' || role === '0';
}
