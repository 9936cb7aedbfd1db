import { summarizeQueue } from '../../services/reportQueue/queueSummary';
import type { QueueState } from '../../services/reportQueue/types';
import { getStorageNotice, getUnsentNotice, type Notice } from './deliveryNotices';
import { getQueueSections, type QueueSection } from './queueItems';

type QueueScreenState = {
  view: 'loading' | 'error' | 'empty' | 'list';
  sections: QueueSection[];
  notices: Notice[];
  hasWaitingEntries: boolean;
};

const EMPTY_VIEWS = { loading: 'loading', failed: 'error', loaded: 'empty' } as const;

const RETRY_NOTICE: Notice = {
  tone: 'warning',
  icon: 'cloud-upload',
  title: 'Not at HQ yet',
  message: 'Stagewatch keeps trying while it is open.',
};

export function getQueueScreenState(queue: QueueState): QueueScreenState {
  const sections = getQueueSections(queue);
  if (sections.length === 0) {
    return { view: EMPTY_VIEWS[queue.loadStatus], sections, notices: [], hasWaitingEntries: false };
  }

  const hasWaitingEntries = queue.entries.some(({ failure }) => !failure);
  const retryNotice = hasWaitingEntries ? RETRY_NOTICE : null;
  const notices = [
    summarizeQueue(queue).hasUnsentCritical ? getUnsentNotice(queue) : retryNotice,
    getStorageNotice(queue),
  ].filter((notice) => notice !== null);
  return { view: 'list', sections, notices, hasWaitingEntries };
}
