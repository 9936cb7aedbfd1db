import type { Clearance, Incident, LiveMessage, MemberEvent, Snapshot, Stage } from '../api/types';

/** A change to cached data, from the socket or from the response to one of the app's calls. */
export type CacheMessage =
  | Exclude<LiveMessage, { type: 'ready' | 'heartbeat' }>
  | { type: 'event.joined'; data: MemberEvent }
  | { type: 'event.left'; data: { id: string } };

/** Returns `data` itself when the message does not change it. */
export type MessageReducer<Data> = (data: Data, message: CacheMessage) => Data;

type VersionedRecord = { id: string; version: number };

function upsertRecord<Item extends VersionedRecord>(records: Item[], record: Item): Item[] {
  const cached = records.find(({ id }) => id === record.id);
  if (!cached) return [...records, record];
  if (cached.version >= record.version) return records;
  return records.map((item) => (item === cached ? record : item));
}

function removeRecord<Item extends VersionedRecord>(
  records: Item[],
  removal: VersionedRecord,
): Item[] {
  const cached = records.find(({ id }) => id === removal.id);
  if (!cached || cached.version > removal.version) return records;
  return records.filter((item) => item !== cached);
}

export const reduceEvents: MessageReducer<MemberEvent[]> = (events, message) => {
  switch (message.type) {
    case 'event.joined':
      return upsertRecord(events, message.data);
    case 'event.left':
      return events.filter(({ id }) => id !== message.data.id);
    case 'event.updated': {
      const cached = events.find(({ id }) => id === message.data.id);
      return cached ? upsertRecord(events, { ...cached, ...message.data }) : events;
    }
    default:
      return events;
  }
};

export function createStagesReducer(eventId: string): MessageReducer<Stage[]> {
  return (stages, { type, data }) => {
    if (type === 'stage.removed') return removeRecord(stages, data);
    if (type === 'stage.updated' && data.eventId === eventId) return upsertRecord(stages, data);
    return stages;
  };
}

/** `stageId` is the opened stage of the list. Its incidents stay visible whoever is assigned. */
export function createIncidentsReducer(
  eventId: string,
  stageId: string | null,
): MessageReducer<Incident[]> {
  return (incidents, { type, data }) => {
    if (type === 'incident.removed') {
      const isOnOpenedStage = incidents.some(
        (incident) => incident.id === data.id && incident.stageId === stageId,
      );
      return isOnOpenedStage ? incidents : removeRecord(incidents, data);
    }
    const isIncidentMessage = type === 'incident.created' || type === 'incident.updated';
    return isIncidentMessage && data.eventId === eventId
      ? upsertRecord(incidents, data)
      : incidents;
  };
}

export function createClearanceReducer(eventId: string): MessageReducer<Clearance> {
  return (clearance, { type, data }) => {
    if (type === 'clearance.updated' && data.eventId === eventId) {
      return { ...clearance, requests: upsertRecord(clearance.requests, data) };
    }
    if (type === 'clearance.overridden' && data.eventId === eventId) {
      const isCached = clearance.overrides.some(({ id }) => id === data.id);
      return isCached ? clearance : { ...clearance, overrides: [...clearance.overrides, data] };
    }
    return clearance;
  };
}

export function createSnapshotReducer(
  eventId: string,
  stageId: string | null,
): MessageReducer<Snapshot> {
  return (snapshot, message) => ({
    events: reduceEvents(snapshot.events, message),
    stages: createStagesReducer(eventId)(snapshot.stages, message),
    incidents: createIncidentsReducer(eventId, stageId)(snapshot.incidents, message),
    clearance: createClearanceReducer(eventId)(snapshot.clearance, message),
  });
}
