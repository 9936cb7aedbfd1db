import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { sortByUrgency } from '../../helpers/incidents';
import { getResourceName } from '../../lib/queryKeys';
import type { Incident } from '../api/types';

export const MAX_INCIDENTS_PER_LIST = 1_000;
/** About 1.1 MB. Android cannot read back a stored value above about 2 MB. */
const MAX_INCIDENTS_IN_ALL_LISTS = 1_500;

/** A stage's list also holds copies from other stages, which the event's list already stores. */
function selectStoredIncidents(incidents: Incident[], stageId: unknown): Incident[] {
  const ownIncidents = stageId ? incidents.filter((item) => item.stageId === stageId) : incidents;
  return ownIncidents.length > MAX_INCIDENTS_PER_LIST
    ? sortByUrgency(ownIncidents).slice(0, MAX_INCIDENTS_PER_LIST)
    : ownIncidents;
}

/** An older incident list that does not fit is left out whole, so it shows as not loaded. */
export function serializeCache(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  let incidentCount = 0;
  const queries = newestFirst.flatMap((query) => {
    if (getResourceName(query.queryKey) !== 'incidents') return query;
    const data = selectStoredIncidents(query.state.data as Incident[], query.queryKey.at(-1));
    if (incidentCount + data.length > MAX_INCIDENTS_IN_ALL_LISTS) return [];
    incidentCount += data.length;
    return { ...query, state: { ...query.state, data } };
  });
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
