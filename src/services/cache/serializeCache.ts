import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { sortByUrgency } from '../../helpers/incidents';
import { getResourceName } from '../../lib/queryKeys';
import type { Incident } from '../api/types';

/** About 750 KB. Android cannot read back a stored value above about 2 MB. */
export const MAX_STORED_INCIDENT_COUNT = 1_000;

/** A stage's list also holds copies from other stages, which the event's list already stores. */
function selectStoredIncidents(incidents: Incident[], stageId: unknown): Incident[] {
  const ownIncidents = stageId ? incidents.filter((item) => item.stageId === stageId) : incidents;
  return ownIncidents.length > MAX_STORED_INCIDENT_COUNT
    ? sortByUrgency(ownIncidents).slice(0, MAX_STORED_INCIDENT_COUNT)
    : ownIncidents;
}

export function serializeCache(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => {
    if (getResourceName(query.queryKey) !== 'incidents') return query;
    const data = selectStoredIncidents(query.state.data as Incident[], query.queryKey.at(-1));
    return { ...query, state: { ...query.state, data } };
  });
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
