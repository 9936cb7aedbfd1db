import type { Stage } from '../services/api/types';

export type ClearedState = 'confirmed' | 'unconfirmed' | 'blocked';

export const CLEARED_STATE_TEXTS: Record<ClearedState, string> = {
  confirmed: 'Cleared: cars may start. Stay off the road.',
  unconfirmed: 'Can’t confirm the stage is still cleared. Stay off the road.',
  blocked: 'Critical incident. Cars may be running: stay off the road.',
};

/**
 * Returns null unless the stage is cleared. `confirmed` requires a live connection, because a
 * Critical incident can be filed unnoticed without one.
 */
export function getClearedState(
  stage: Pick<Stage, 'status' | 'blockingIncidentCount'>,
  isConnected: boolean,
): ClearedState | null {
  if (stage.status !== 'cleared') return null;
  if (stage.blockingIncidentCount > 0) return 'blocked';
  return isConnected ? 'confirmed' : 'unconfirmed';
}
