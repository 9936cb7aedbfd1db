import {
  buildStage,
  buildStageRoute,
  EVENT_ID,
} from '../../../../__integration__/support/factories';
import { advanceClock } from '../../../../__integration__/support/fakeClock';
import { connectAs, installTestHooks } from '../../__tests__/coreFixture';

installTestHooks();

const STAGE_IDS = Array.from({ length: 25 }, (_, index) => `added-stage-${index}`);
const DOWNLOAD_DURATION_MS = 4_000;

/** Adds 25 stages to the open event. Each route takes `DOWNLOAD_DURATION_MS` to arrive. */
async function addStages() {
  const { core, device } = await connectAs('CC');
  const requestedIds = [];
  device.server.setRoute('GET /stages/:stageId/route', ({ params }) => {
    requestedIds.push(params.stageId);
    return new Promise((resolve) =>
      setTimeout(resolve, DOWNLOAD_DURATION_MS, buildStageRoute(params)),
    );
  });
  const stages = STAGE_IDS.map((id) => buildStage({ id }));
  device.server.setRoute('GET /events/:id/stages', () => stages);
  await core.queryClient.fetchQuery({ ...core.queries.stages(EVENT_ID), staleTime: 0 });
  await advanceClock();
  const getLoadedIds = () =>
    stages
      .filter((stage) => core.queryClient.getQueryData(core.queries.route(stage).queryKey))
      .map(({ id }) => id);
  return { core, requestedIds, getLoadedIds };
}

test('downloads at most two routes at a time', async () => {
  const { requestedIds } = await addStages();
  expect(requestedIds).toHaveLength(2);
});

test('does not count the wait for earlier downloads towards the timeout', async () => {
  const { requestedIds, getLoadedIds } = await addStages();
  await advanceClock(STAGE_IDS.length * DOWNLOAD_DURATION_MS);
  expect(getLoadedIds()).toEqual(STAGE_IDS);
  expect(requestedIds).toEqual(STAGE_IDS);
});

test('downloads the route of the opened stage next', async () => {
  const { core, getLoadedIds } = await addStages();
  core.selection.setOpenedStage(STAGE_IDS.at(-1));
  await advanceClock(2 * DOWNLOAD_DURATION_MS);
  expect(getLoadedIds()).toContain(STAGE_IDS.at(-1));
});
