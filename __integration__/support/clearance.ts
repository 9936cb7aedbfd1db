import { fireEvent, screen } from '@testing-library/react-native';

import { buildClearanceRequest, RECORD_TIME } from './factories';
import { advanceTime, renderApp } from './renderApp';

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

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime();
}
