import { getStageStatusChip } from '../StageStatusChip';

test('a cleared stage without a blocking incident reads "Cleared"', () => {
  const chip = getStageStatusChip({ status: 'cleared', blockingIncidentCount: 0 }, true);

  expect(chip).toMatchObject({ label: 'Cleared', tone: 'success' });
});

test('a cleared stage with a blocking incident is a warning', () => {
  const chip = getStageStatusChip({ status: 'cleared', blockingIncidentCount: 1 }, true);

  expect(chip).toMatchObject({ label: 'Not clear', tone: 'critical' });
});

test('a live stage keeps its status with a blocking incident', () => {
  expect(getStageStatusChip({ status: 'live', blockingIncidentCount: 1 }, true).label).toBe('Live');
});

test('a cleared stage is not green without a connection', () => {
  const chip = getStageStatusChip({ status: 'cleared', blockingIncidentCount: 0 }, false);

  expect(chip).toMatchObject({ label: 'Was cleared', tone: 'neutral' });
});
