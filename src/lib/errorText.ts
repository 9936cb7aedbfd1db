import type { ErrorCode } from '../services/api/types';
import { ApiError } from './errors';

const UNEXPECTED_ERROR_TEXT = 'Something went wrong. Try again.';
const UNREACHABLE_TEXT = 'Can’t reach server. Check your signal and try again.';

const TEXT_BY_ERROR_CODE: Record<ErrorCode, string> = {
  invalid_input: 'Some details aren’t valid. Check them and try again.',
  malformed_request: UNEXPECTED_ERROR_TEXT,
  unauthenticated: 'You were signed out. Sign in again.',
  invalid_code: 'That code is wrong or has expired.',
  sign_in_locked: 'Too many wrong codes. Try again in 15 minutes.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  not_member: 'You’re no longer in this event. Ask HQ for access.',
  forbidden: 'Your role can’t do this.',
  not_found: 'This no longer exists.',
  method_not_allowed: UNEXPECTED_ERROR_TEXT,
  payload_too_large: 'That file is too large.',
  invite_invalid: 'Invite invalid',
  already_member: 'You’re already in this event.',
  last_hq: 'An event needs at least one HQ. Make someone else HQ first.',
  stage_number_taken: 'Another stage already has this number.',
  stage_in_use:
    'This stage has incidents or clearance history, so it can’t be deleted or get a new route.',
  no_track_points: 'No track points found',
  invalid_photo: 'That photo can’t be read. Take it again.',
  clearance_blocked: 'A Critical incident is blocking this stage.',
  invalid_state: 'Someone else changed this just now. Check it and try again.',
  mail_unavailable: 'We couldn’t send the email. Try again in a moment.',
  service_unavailable: 'The server is having trouble. Try again in a moment.',
  internal_error: 'The server is having trouble. Try again in a moment.',
};

export function getErrorCodeText(code: ErrorCode): string {
  // A newer server can send a code that this build does not know.
  return TEXT_BY_ERROR_CODE[code] ?? UNEXPECTED_ERROR_TEXT;
}

/** Returns the sentence that the user reads for `error`. */
export function getErrorText(error: unknown): string {
  if (!(error instanceof ApiError)) return UNEXPECTED_ERROR_TEXT;
  return error.code ? getErrorCodeText(error.code) : UNREACHABLE_TEXT;
}
