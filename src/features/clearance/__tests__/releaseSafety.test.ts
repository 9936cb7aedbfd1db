import * as fc from 'fast-check';

import {
  buildClearanceRequest,
  buildIncident,
  buildStage,
} from '../../../../__integration__/support/factories';
import { getStageClearance } from '../../../helpers/clearance';
import { ROLES } from '../../../helpers/labels';
import { getClearanceSummary } from '../clearanceSummary';
import { getIncidentCheck } from '../incidentCheck';
import { getReleaseBannerState } from '../releaseBannerState';

const situationArbitrary = fc.record({
  role: fc.constantFrom(...ROLES),
  status: fc.constantFrom('connected', 'reconnecting', 'noSignal', 'unreachable'),
  stage: fc
    .record({
      status: fc.constantFrom('closed', 'live', 'cleared'),
      blockingIncidentCount: fc.nat(1),
    })
    .map(buildStage),
  request: fc
    .record({ state: fc.constantFrom('requested', 'approved', 'rejected', 'released') })
    .map(buildClearanceRequest),
});

function assertForAllSituations(predicate) {
  fc.assert(fc.property(situationArbitrary, predicate), { numRuns: 500 });
}

function getSummary({ role, status, stage, request }) {
  const isConfirmed = status === 'connected';
  return getClearanceSummary({
    ...getStageClearance(stage, [request]),
    role,
    isConfirmed,
    nowMs: 0,
  });
}

const isConfirmedAndUnblocked = ({ status, stage }) =>
  status === 'connected' && stage.blockingIncidentCount === 0;

test('shows a green summary only for a cleared, unblocked stage on current data', () => {
  assertForAllSituations((situation) => {
    const expected = situation.stage.status === 'cleared' && isConfirmedAndUnblocked(situation);
    expect(getSummary(situation).tone === 'success').toBe(expected);
  });
});

test('shows a green release banner only for an unblocked stage on current data', () => {
  assertForAllSituations((situation) => {
    const { tone } = getReleaseBannerState({ ...situation, timezone: 'UTC' });
    expect(tone === 'success').toBe(isConfirmedAndUnblocked(situation));
  });
});

test('offers each action only to its role', () => {
  const roleByAction = {
    request: 'RACB',
    decide: 'HQ',
    withdraw: 'HQ',
    closeStage: 'HQ',
    acknowledge: '0',
  };
  assertForAllSituations((situation) => {
    const { action } = getSummary(situation);
    expect(action ? roleByAction[action] : situation.role).toBe(situation.role);
  });
});

test('does not claim that there is no Critical incident on unconfirmed data', () => {
  expect(getIncidentCheck([], false).title).toBe('Incidents can’t be confirmed');
});

test('names a Critical incident that an override covers', () => {
  const incident = buildIncident({ severity: 3, isClearanceBlocking: false });
  expect(getIncidentCheck([incident], true).title).toBe('1 Critical incident overridden');
});

test('does not call a Critical incident overridden when it arrives before its stage update', () => {
  const incident = buildIncident({ severity: 3, isClearanceBlocking: true });
  expect(getIncidentCheck([incident], true).title).toBe('1 Critical incident unresolved');
});
