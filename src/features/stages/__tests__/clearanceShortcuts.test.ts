import { buildClearanceRequest, buildStage } from '../../../../__integration__/support/factories';
import { getClearanceShortcuts } from '../clearanceShortcuts';

test.each([
  ['requested', 'HQ', 'Waiting for you'],
  ['requested', 'RACB', 'Waiting for HQ'],
  ['approved', '0', 'Waiting for you'],
  ['approved', 'HQ', 'Waiting for the 0 car'],
])('a request that is %s tells %s "%s"', (state, role, subtitle) => {
  const shortcuts = getClearanceShortcuts([buildStage()], [buildClearanceRequest({ state })], role);

  expect(shortcuts).toMatchObject([{ subtitle }]);
});

test.each(['rejected', 'released'])('a request that is %s has no shortcut', (state) => {
  const requests = [buildClearanceRequest({ state })];

  expect(getClearanceShortcuts([buildStage()], requests, 'HQ')).toEqual([]);
});

test('an approval on a stage with a blocking incident is shown as blocked', () => {
  const stages = [buildStage({ blockingIncidentCount: 1 })];
  const requests = [buildClearanceRequest({ state: 'approved' })];

  expect(getClearanceShortcuts(stages, requests, '0')).toMatchObject([
    { title: 'SS1 release blocked', urgency: 'blocked' },
  ]);
});
