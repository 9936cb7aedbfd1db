import { buildIncident, EVENT_ID, STAGE_ID } from '../../../../__integration__/support/factories';
import { queryKeys } from '../../../lib/queryKeys';
import { MAX_INCIDENTS_PER_LIST, serializeCache } from '../serializeCache';

function storeIncidents(stageId, data) {
  const queries = [{ queryKey: queryKeys.incidents(EVENT_ID, stageId), state: { data } }];
  return JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries[0].state.data;
}

test('leaves out a resolved incident before an unresolved one when the list is too long', () => {
  const resolved = Array(MAX_INCIDENTS_PER_LIST).fill(buildIncident({ status: 'resolved' }));
  const stored = storeIncidents(null, [...resolved, buildIncident()]);
  expect(stored).toHaveLength(MAX_INCIDENTS_PER_LIST);
  expect(stored).toContainEqual(buildIncident());
});

test('stores only the own incidents of a stage in its list', () => {
  const incidents = [buildIncident(), buildIncident({ stageId: 'stage-2' })];
  expect(storeIncidents(STAGE_ID, incidents)).toEqual([buildIncident()]);
});

test('leaves out the older list when two lists together are too long', () => {
  const data = Array(MAX_INCIDENTS_PER_LIST).fill(buildIncident());
  const [older, newer] = [1, 2].map((dataUpdatedAt) => ({
    queryKey: queryKeys.incidents(`event-${dataUpdatedAt}`, null),
    state: { data, dataUpdatedAt },
  }));
  const { clientState } = JSON.parse(serializeCache({ clientState: { queries: [older, newer] } }));
  expect(clientState.queries.map(({ queryKey }) => queryKey)).toEqual([newer.queryKey]);
});
