import type {
  Clearance,
  Incident,
  IncidentCreate,
  MemberEvent,
  Stage,
  User,
} from '../../src/services/api/types';
import { buildIncident, buildIncidentDetail, buildStageRoute } from './factories';
import { buildErrorResponse, buildJsonResponse, type createFakeServer } from './fakeServer';

export type ServerData = {
  user: User;
  events: MemberEvent[];
  stages: Stage[];
  incidents: Incident[];
  clearance: Clearance;
};

/** Answers the app's reads from `data`, which a test may change, and stores new reports in it. */
export function setEventRoutes(server: ReturnType<typeof createFakeServer>, data: ServerData) {
  function storeReport({ sentAt, ...report }: IncidentCreate) {
    const stored = data.incidents.find(({ clientId }) => clientId === report.clientId);
    if (stored) return stored;
    const id = `incident-${report.clientId}`;
    const incident = buildIncident({ id, distanceFromStartM: null, ...report } as Incident);
    data.incidents.push(incident);
    return buildJsonResponse(incident, 201);
  }

  server.setRoute('GET /me', () => data.user);
  server.setRoute('GET /events', () => data.events);
  server.setRoute('GET /events/:eventId/stages', () => data.stages);
  server.setRoute('GET /events/:eventId/incidents', () => data.incidents);
  server.setRoute('GET /events/:eventId/clearance', () => data.clearance);
  server.setRoute('GET /events/:eventId/snapshot', () => {
    const { events, stages, incidents, clearance } = data;
    return { events, stages, incidents, clearance };
  });
  server.setRoute('GET /stages/:stageId/route', ({ params }) => buildStageRoute(params));
  server.setRoute('GET /stages/:stageId/incidents', ({ params }) =>
    data.incidents.filter(({ stageId }) => stageId === params.stageId),
  );
  server.setRoute('GET /incidents/:incidentId', ({ params }) => {
    const incident = data.incidents.find(({ id }) => id === params.incidentId);
    return incident ? buildIncidentDetail(incident) : buildErrorResponse(404, 'not_found');
  });
  server.setRoute('POST /incidents', ({ body }) => storeReport(body));
}
