import { formatStageCode } from '../../helpers/labels';
import type { ClearanceRequest, Role, Stage } from '../../services/api/types';

export type ClearanceShortcut = {
  stageId: string;
  title: string;
  subtitle: string;
  urgency: 'waiting' | 'actionRequired' | 'blocked';
};

const ACTIVE_STATES = {
  requested: { title: 'release requested', nextRole: 'HQ', nextRoleName: 'HQ' },
  approved: { title: 'release approved', nextRole: '0', nextRoleName: 'the 0 car' },
} as const;

export function hasClearanceStep(role: Role): boolean {
  return role === 'RACB' || role === 'HQ' || role === '0';
}

/** One shortcut for each stage with an active request, in the order of `stages`. */
export function getClearanceShortcuts(
  stages: Stage[],
  requests: ClearanceRequest[],
  role: Role,
): ClearanceShortcut[] {
  return stages.flatMap((stage) =>
    requests.flatMap(({ stageId, state }) =>
      stageId === stage.id && (state === 'requested' || state === 'approved')
        ? [describeRequest(stage, state, role)]
        : [],
    ),
  );
}

function describeRequest(
  stage: Stage,
  state: keyof typeof ACTIVE_STATES,
  role: Role,
): ClearanceShortcut {
  const stageCode = formatStageCode(stage);
  if (stage.blockingIncidentCount > 0) {
    return {
      stageId: stage.id,
      title: `${stageCode} release blocked`,
      subtitle: 'A Critical incident is unresolved',
      urgency: 'blocked',
    };
  }

  const { title, nextRole, nextRoleName } = ACTIVE_STATES[state];
  return {
    stageId: stage.id,
    title: `${stageCode} ${title}`,
    subtitle: `Waiting for ${role === nextRole ? 'you' : nextRoleName}`,
    urgency: role === nextRole ? 'actionRequired' : 'waiting',
  };
}
