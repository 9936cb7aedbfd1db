import {
  buildClearanceOverride,
  buildClearanceRequest,
  buildStage,
} from '../../../../__integration__/support/factories';
import { getClearanceTimeline } from '../clearanceTimeline';

const RELEASED_REQUEST = buildClearanceRequest({
  state: 'released',
  requestedAt: '2027-03-13T10:00:00Z',
  approvedAt: '2027-03-13T10:02:00Z',
  releasedAt: '2027-03-13T10:03:00Z',
});

function getTimeline(status, requests, overrides = []) {
  return getClearanceTimeline(buildStage({ status }), { requests, overrides }, 'Europe/Brussels');
}

const listValues = (steps, field) => steps.map((step) => step[field]);

test('shows the three times of a cleared stage in the timezone of the event', () => {
  const { currentSteps } = getTimeline('cleared', [RELEASED_REQUEST]);
  expect(listValues(currentSteps, 'time')).toEqual(['11:00:00', '11:02:00', '11:03:00']);
});

test('marks the decision as the current step of a pending request', () => {
  const { currentSteps } = getTimeline('live', [buildClearanceRequest()]);
  expect(listValues(currentSteps, 'state')).toEqual(['done', 'current', 'upcoming']);
});

test('moves a release to the history once the stage is closed', () => {
  const { currentSteps, earlierRequests } = getTimeline('closed', [RELEASED_REQUEST]);
  expect(listValues(currentSteps, 'state')).not.toContain('done');
  expect(earlierRequests).toHaveLength(1);
});

test('lists an override with the request during which it was made', () => {
  const laterRequest = buildClearanceRequest({ id: 'later', requestedAt: '2027-03-13T12:00:00Z' });
  const override = buildClearanceOverride({ createdAt: '2027-03-13T10:01:00Z' });
  const { earlierRequests } = getTimeline('live', [laterRequest, RELEASED_REQUEST], [override]);
  expect(listValues(earlierRequests[0].steps, 'title')).toEqual([
    'Release requested',
    'HQ overrode the block',
    'Approved',
    'Acknowledged',
  ]);
});
