import { act, fireEvent, screen } from '@testing-library/react-native';

import * as stageMapActions from '../src/features/stageMap/StageMapActions';
import * as stagePanel from '../src/features/stageMap/StagePanel';
import { pressButton } from './support/controls';
import { buildFix, buildIncident, buildStage } from './support/factories';
import { buildErrorResponse } from './support/fakeServer';
import { advanceTime, renderApp } from './support/renderApp';

function buildHazard(id: string, distanceFromStartM: number | null, overrides = {}) {
  return buildIncident({ id, distanceFromStartM, isHazard: true, type: 'debris', ...overrides });
}

async function renderStageMap(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ startScreen: 'stageMap', ...options });
  async function driveThrough(...distancesM: number[]) {
    for (const distanceM of distancesM) {
      act(() => app.device.location.emitPositionFix(buildFix(distanceM)));
      await advanceTime(1000);
    }
  }
  return { ...app, driveThrough };
}

test('the hazard banner counts down and leaves once the hazard is passed', async () => {
  const { driveThrough } = await renderStageMap({ incidents: [buildHazard('debris', 5000)] });

  await driveThrough(4600, 4750);
  expect(screen.getByText('Debris in 250 m')).toBeVisible();
  await driveThrough(4900);
  expect(screen.getByText('Debris in 100 m')).toBeVisible();
  await driveThrough(5050);
  expect(screen.queryByText(/^Debris in/)).toBeNull();
});

test('the hazard banner stays without a distance once GPS is lost', async () => {
  const { driveThrough } = await renderStageMap({ incidents: [buildHazard('debris', 5000)] });
  await driveThrough(4600, 4750);

  await advanceTime(10_000);

  expect(screen.getByText('Debris ahead')).toBeVisible();
});

test('a nearer hazard does not hide a Critical one', async () => {
  const incidents = [
    buildHazard('near', 4850),
    buildHazard('middle', 4900),
    buildHazard('far', 5000, { type: 'crash', severity: 3 }),
  ];
  const { driveThrough } = await renderStageMap({ incidents });

  await driveThrough(4600, 4750);

  expect(screen.getByText(/Then: Crash in 250 m, and 1 more/)).toBeVisible();
});

test('a hazard without a position is announced', async () => {
  await renderStageMap({ incidents: [buildHazard('unlocated', null)] });

  expect(screen.getByText('1 hazard with no position')).toBeVisible();
});

test('an assigned hazard alerts on a stage that is first opened without signal', async () => {
  const incidents = [buildHazard('debris', 5000, { assignedRole: 'MED' })];
  const { device, driveThrough } = await renderStageMap({
    role: 'MED',
    startScreen: 'event',
    incidents,
  });
  act(() => device.setSignal(false));
  await pressButton(/^SS1,? Forest/);

  await driveThrough(4600, 4750);

  expect(screen.getByText('Debris in 250 m')).toBeOnTheScreen();
});

test('an assignment shows on a stage that is first opened without signal', async () => {
  const incidents = [buildHazard('debris', 5000, { assignedRole: 'MED' })];
  const { device } = await renderStageMap({ role: 'MED', startScreen: 'event', incidents });
  act(() => device.setSignal(false));

  await pressButton(/^SS1,? Forest/);

  expect(screen.getByRole('button', { name: 'Incidents, 1 unresolved' })).toBeOnTheScreen();
});

test('a position update re-renders neither the panel nor the actions', async () => {
  const spies = [
    jest.spyOn(stagePanel, 'StagePanel'),
    jest.spyOn(stageMapActions, 'StageMapActions'),
  ];
  const { driveThrough } = await renderStageMap({ incidents: [buildHazard('debris', 5000)] });
  await driveThrough(4400, 4500);
  const countRenders = () => spies.map((spy) => spy.mock.calls.length);
  const initialCounts = countRenders();

  await driveThrough(4600, 4700, 4800);

  expect(screen.getByLabelText('4.8 km from the start')).toBeVisible();
  expect(initialCounts).not.toContain(0);
  expect(countRenders()).toEqual(initialCounts);
});

test('a phone whose location is switched off says so', async () => {
  await renderStageMap({
    beforeLaunch: ({ location }) =>
      jest.spyOn(location, 'watchPosition').mockRejectedValue(new Error('Location is off')),
  });

  expect(screen.getByText('Turn on your phone’s location')).toBeVisible();
});

test('leaving the stage stops location updates', async () => {
  const { device } = await renderStageMap();
  expect(device.location.isWatching()).toBe(true);

  await pressButton('Back');

  expect(device.location.isWatching()).toBe(false);
});

describe('incidents that failed to load', () => {
  function renderFailedLoad() {
    return renderStageMap({
      beforeLaunch: ({ server }) =>
        server.setRoute('GET /:collection/:id/(incidents|snapshot)', () =>
          buildErrorResponse(500, 'internal_error'),
        ),
    });
  }

  test('are announced on the map', async () => {
    await renderFailedLoad();

    expect(screen.getByText('Incidents not loaded')).toBeVisible();
  });

  test('are an error in the list', async () => {
    await renderFailedLoad();

    await pressButton('Incidents');

    expect(screen.getByText('Can’t load the incidents')).toBeVisible();
  });
});

describe('a cleared stage', () => {
  const stages = [buildStage({ status: 'cleared' })];

  test('turns into a warning when a Critical incident blocks it', async () => {
    const { emitMessage } = await renderStageMap({ stages });
    expect(screen.getByText('Cleared: cars may start. Stay off the road.')).toBeVisible();

    const data = buildStage({ status: 'cleared', blockingIncidentCount: 1, version: 2 });
    await emitMessage({ type: 'stage.updated', data });

    expect(screen.getByText(/^Critical incident. Cars may be running/)).toBeVisible();
    expect(screen.queryByText(/cars may start/)).toBeNull();
  });

  test('does not say that cars may start without a connection', async () => {
    const { device } = await renderStageMap({ stages });

    act(() => device.setSignal(false));
    await advanceTime();

    expect(screen.getByText(/^Can’t confirm the stage is still cleared/)).toBeVisible();
    expect(screen.queryByText(/cars may start/)).toBeNull();
  });
});

describe('permissions', () => {
  test('location is requested only after its explanation', async () => {
    const { device } = await renderStageMap({ permissions: { location: 'undetermined' } });
    expect(await device.location.getPermission()).toBe('undetermined');

    await pressButton('Continue');

    expect(device.location.isWatching()).toBe(true);
  });

  test.each(['denied', 'approximate'] as const)('%s location offers settings', async (location) => {
    const { device } = await renderStageMap({ permissions: { location } });

    await pressButton('Open settings');

    expect(device.openSystemSettings).toHaveBeenCalled();
  });

  test('Report works with location denied', async () => {
    await renderStageMap({ permissions: { location: 'denied' } });

    await pressButton('Report');

    expect(screen.getByRole('button', { name: 'Send' })).toBeVisible();
  });

  test('a refusal of notifications shows a banner', async () => {
    const permissions = { notifications: 'undetermined' } as const;
    await renderStageMap({ permissions, promptAnswer: 'denied' });

    await pressButton(/Allow notifications/);

    expect(screen.getByText('Notifications are off')).toBeVisible();
  });
});

describe('the incident list', () => {
  test('is ordered by km, after the incidents without one', async () => {
    const incidents = [
      buildIncident({ id: 'far', type: 'crash', distanceFromStartM: 8000 }),
      buildIncident({ id: 'near', type: 'debris', distanceFromStartM: 2000 }),
      buildIncident({ id: 'unlocated', type: 'medical', distanceFromStartM: null }),
    ];
    await renderStageMap({ incidents });

    await pressButton(/^Incidents/);

    const titles = screen.getAllByText(/^(Crash|Debris|Medical)$/);
    expect(titles.map(({ props }) => props.children)).toEqual(['Medical', 'Debris', 'Crash']);
  });

  test('lets HQ log a radio call at a typed km', async () => {
    const { data, driveThrough } = await renderStageMap({ role: 'HQ' });
    await driveThrough(100);
    await pressButton('Incidents');

    await pressButton('Log a radio call');
    fireEvent.changeText(screen.getByLabelText('Km from the start'), '6,8');
    await pressButton('Send');

    expect(data.incidents).toMatchObject([{ distanceFromStartM: 6800, isDistanceTyped: true }]);
  });
});
