import { buildClearanceRequest, RECORD_TIME } from './factories';
import { renderApp } from './renderApp';

export const APPROVED_REQUEST = buildClearanceRequest({
  state: 'approved',
  approvedAt: RECORD_TIME,
  version: 2,
});

export const RELEASED_REQUEST = buildClearanceRequest({
  ...APPROVED_REQUEST,
  state: 'released',
  releasedAt: RECORD_TIME,
  version: 3,
});

export function renderWithRequests(role, requests, options = {}) {
  return renderApp({ role, clearance: { requests, overrides: [] }, ...options });
}
