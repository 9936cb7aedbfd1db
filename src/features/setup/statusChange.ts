import type { StageClearance } from '../../helpers/clearance';
import type { StageUpdate } from '../../services/api/types';

export type SettableStatus = NonNullable<StageUpdate['status']>;

/** `unknown` is a phase that did not load or that the connection cannot confirm. */
export type ClearancePhase = StageClearance['phase'] | 'unknown';

const CLOSING_WARNINGS: Record<ClearancePhase, string | null> = {
  idle: null,
  requested: 'RACB has requested its release. Closing the stage rejects that request.',
  approved: 'Its release is approved and waiting for the 0 car. Closing the stage withdraws it.',
  cleared: 'It’s cleared. This ends the release, and cars need a new one before they start.',
  unknown: 'Its clearance can’t be checked right now. Closing ends any request or release.',
};

/** Returns what setting `status` would end, or null when the change needs no confirmation. */
export function getStatusWarning(status: SettableStatus, phase: ClearancePhase): string | null {
  return status === 'closed' || phase === 'cleared' ? CLOSING_WARNINGS[phase] : null;
}
