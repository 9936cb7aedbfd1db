import { formatStageTitle } from '../../helpers/labels';
import type { MemberEvent, Stage } from '../api/types';
import type { ReportContext } from './types';

export function getReportContext(event: MemberEvent, stage: Stage | undefined): ReportContext {
  const stageLabel = stage ? formatStageTitle(stage) : event.name;
  return { eventId: event.id, timezone: event.timezone, stageLabel };
}
