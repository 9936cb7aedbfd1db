import { buildIncident } from '../../../../__integration__/support/factories';
import {
  buildErrorResponse,
  type createFakeServer,
  type FakeRequest,
} from '../../../../__integration__/support/fakeServer';
import type { Incident } from '../../api/types';

/** What can happen to a request. `commit` is the server's normal handling of it. */
export const BEHAVIORS = {
  accept: (commit: () => Incident) => commit(),
  networkError: () => Promise.reject(new TypeError('Network request failed')),
  lostResponse(commit: () => Incident) {
    commit();
    throw new TypeError('Network request failed');
  },
  hang: () => new Promise(() => {}),
  commitAndHang(commit: () => Incident) {
    commit();
    return new Promise(() => {});
  },
  portalHtml: () => new Response('<html>Log in to the Wi-Fi</html>'),
  portalJson: () => ({ success: true }),
  proxyForbidden: () => new Response('<html>Forbidden</html>', { status: 403 }),
  serverError: () => buildErrorResponse(500, 'internal_error'),
  rateLimited: () => buildErrorResponse(429, 'rate_limited'),
  invalid: () => buildErrorResponse(422, 'invalid_input'),
  expiredToken: () => buildErrorResponse(401, 'unauthenticated'),
  notMember: () => buildErrorResponse(403, 'not_member'),
};

export type Behavior = keyof typeof BEHAVIORS;

export const getToken = (userId: string) => `token-${userId}`;

/** Stores incidents as the API does: once for each reporter and `clientId`. */
export function createIncidentServer(server: ReturnType<typeof createFakeServer>) {
  const incidents: Incident[] = [];
  const state = {
    incidents,
    /** Each is used for one request, before the default applies. */
    nextBehaviors: [] as Behavior[],
    reportBehavior: 'accept' as Behavior,
    photoBehavior: 'accept' as Behavior,
    getReportRequests: () => server.getRequests('POST /incidents'),
    getPhotoRequests: () => server.getRequests('PUT /incidents/:id/photo'),
  };

  function storeReport({ headers, body }: FakeRequest) {
    const reporterId = headers.get('Authorization')!.replace(`Bearer ${getToken('')}`, '');
    const id = `${reporterId}-${body.clientId}`;
    if (!incidents.some((incident) => incident.id === id)) {
      incidents.push(buildIncident({ ...body, id, reporterId }));
    }
    return incidents.find((incident) => incident.id === id)!;
  }

  function storePhoto({ params }: FakeRequest) {
    const incident = incidents.find(({ id }) => id === params.id)!;
    return Object.assign(incident, { photoKey: 'photo-key', version: 2 });
  }

  server.setRoute('POST /incidents', (request) =>
    BEHAVIORS[state.nextBehaviors.shift() ?? state.reportBehavior](() => storeReport(request)),
  );
  server.setRoute('PUT /incidents/:id/photo', (request) =>
    BEHAVIORS[state.nextBehaviors.shift() ?? state.photoBehavior](() => storePhoto(request)),
  );
  return state;
}
