import { act, screen } from '@testing-library/react-native';

import { pressButton } from './support/controls';
import { buildErrorResponse } from './support/fakeServer';
import { advanceTime, renderApp } from './support/renderApp';
import { fileReport } from './support/reporting';

async function renderWithFailedReport() {
  const app = await renderApp({ startScreen: 'stageMap' });
  app.device.server.setRoute('POST /incidents', () => buildErrorResponse(422, 'invalid_input'));
  await fileReport();
  await pressButton(/1 failed/);
  return app;
}

test('counts the queued reports until the signal returns', async () => {
  const { device, data } = await renderApp({ startScreen: 'stageMap', hasSignal: false });
  await fileReport();
  await fileReport();
  expect(screen.getByText('2 queued')).toBeOnTheScreen();

  act(() => device.setSignal(true));
  await advanceTime();
  expect(screen.queryByText(/queued/)).toBeNull();
  expect(data.incidents).toHaveLength(2);
});

test('advises the radio when a Critical report hangs for 2 s', async () => {
  const { device } = await renderApp({ startScreen: 'stageMap' });
  device.server.setRoute('POST /incidents', () => new Promise(() => {}));
  await fileReport('Critical');
  expect(screen.getByText('Sending…')).toBeOnTheScreen();

  await advanceTime(2_000);
  expect(screen.getByText('Not sent. Use the radio.')).toBeOnTheScreen();
});

test('hides an earlier confirmation while a newer report is unsent', async () => {
  const { device, data, emitMessage } = await renderApp({ startScreen: 'stageMap' });
  await fileReport();
  const seenIncident = { ...data.incidents[0]!, seenAt: new Date().toISOString(), version: 2 };
  await emitMessage({ type: 'incident.updated', data: seenIncident });
  expect(screen.getByText('Seen by HQ')).toBeOnTheScreen();

  act(() => device.setSignal(false));
  await fileReport();
  expect(screen.queryByText('Seen by HQ')).toBeNull();
});

test('hides an earlier confirmation while a newer report is unfinished', async () => {
  const { restartApp } = await renderApp({ startScreen: 'stageMap' });
  await fileReport();
  await pressButton('Report');
  await restartApp();

  expect(screen.getByText('Unfinished report')).toBeOnTheScreen();
  expect(screen.queryByText('Delivered')).toBeNull();
});

test('shows why a report failed', async () => {
  await renderWithFailedReport();

  expect(screen.getByText('The server refused it. Tell HQ by radio.')).toBeOnTheScreen();
});

test('sends a failed report again on Retry', async () => {
  const { device } = await renderWithFailedReport();

  await pressButton('Retry');
  expect(device.server.getRequests('POST /incidents')).toHaveLength(2);
});

test('discards a failed report only after a confirmation', async () => {
  await renderWithFailedReport();
  await pressButton(/^Discard/);
  expect(screen.getByText('HQ will never receive it.')).toBeOnTheScreen();

  await pressButton('Discard');
  expect(screen.getByText('Nothing waiting')).toBeOnTheScreen();
});

test('keeps a report reachable from Events after its author is revoked', async () => {
  const { device, data } = await renderApp({ startScreen: 'stageMap' });
  data.events = [];
  device.server.setRoute('POST /incidents', () => buildErrorResponse(403, 'not_member'));
  await fileReport();
  await pressButton(/Queued reports/);

  expect(screen.getByText(/^SS1 Forest · km unknown/)).toBeOnTheScreen();
});
