import { type QueueSummary, summarizeQueue } from '../../services/reportQueue/queueSummary';
import { useReportQueue } from './useReportQueue';

export function useQueueSummary(): QueueSummary {
  return summarizeQueue(useReportQueue());
}
