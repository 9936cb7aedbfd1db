import type { TimelineStep } from '../../components/ui';
import { formatQuote, getStageRequests, REJECTION_LABELS } from '../../helpers/clearance';
import { formatClockTime } from '../../helpers/dates';
import { ROLE_LABELS } from '../../helpers/labels';
import type {
  Clearance,
  ClearanceOverride,
  ClearanceRequest,
  Stage,
} from '../../services/api/types';

type ClearanceTimeline = {
  currentSteps: TimelineStep[];
  /** Newest first. */
  earlierRequests: { request: ClearanceRequest; steps: TimelineStep[] }[];
};

type Entry = Omit<TimelineStep, 'key' | 'time'> & { occurredAt: string | null };
type PastEntry = Entry & { occurredAt: string };

const FUTURE_STEPS = [
  { title: 'RACB request', detail: 'When every post is ready' },
  { title: 'HQ decision', detail: 'Approves or rejects' },
  { title: '0 car acknowledges', detail: 'The stage is then cleared' },
];

function getRequestEntries(request: ClearanceRequest): Entry[] {
  const { note, decisionNote, rejectionReason } = request;
  return [
    {
      title: 'Release requested',
      detail: formatQuote(note) ?? ROLE_LABELS.RACB,
      state: 'done',
      occurredAt: request.requestedAt,
    },
    { title: 'Approved', detail: ROLE_LABELS.HQ, state: 'done', occurredAt: request.approvedAt },
    {
      title: 'Acknowledged',
      detail: ROLE_LABELS['0'],
      state: 'done',
      occurredAt: request.releasedAt,
    },
    {
      title: REJECTION_LABELS[rejectionReason ?? 'rejected'],
      detail: formatQuote(decisionNote),
      state: 'failed',
      occurredAt: request.rejectedAt,
    },
  ];
}

function getOverrideEntry({ reason, createdAt }: ClearanceOverride): Entry {
  const detail = formatQuote(reason);
  return { title: 'HQ overrode the block', detail, state: 'warning', occurredAt: createdAt };
}

function getFutureSteps(request: ClearanceRequest | undefined): TimelineStep[] {
  const doneCountByState = { requested: 1, approved: 2, released: 3, rejected: 3 };
  return FUTURE_STEPS.slice(request ? doneCountByState[request.state] : 0).map((step, index) =>
    index === 0
      ? { key: step.title, title: step.title, detail: 'Waiting', state: 'current' }
      : { key: step.title, ...step, state: 'upcoming' },
  );
}

function buildPastSteps(
  request: ClearanceRequest | undefined,
  overrides: ClearanceOverride[],
  timezone: string,
): TimelineStep[] {
  return [...(request ? getRequestEntries(request) : []), ...overrides.map(getOverrideEntry)]
    .filter((entry): entry is PastEntry => entry.occurredAt !== null)
    .sort((first, second) => Date.parse(first.occurredAt) - Date.parse(second.occurredAt))
    .map(({ occurredAt, ...step }) => ({
      ...step,
      key: `${step.title} ${occurredAt}`,
      time: formatClockTime(occurredAt, timezone),
    }));
}

export function getClearanceTimeline(
  stage: Stage,
  clearance: Clearance,
  timezone: string,
): ClearanceTimeline {
  const requests = getStageRequests(stage, clearance.requests);
  // Three green steps would read as a release, so one that no longer holds moves to the history.
  const hasReleaseEnded = requests.at(-1)?.state === 'released' && stage.status !== 'cleared';
  const currentRequest = hasReleaseEnded ? undefined : requests.pop();

  /** An override belongs to the first request that ended after it. */
  const findOverrides = (request: ClearanceRequest | undefined): ClearanceOverride[] =>
    clearance.overrides.filter(({ stageId, createdAt }) => {
      const owner = requests.find(
        ({ releasedAt, rejectedAt }) =>
          Date.parse(releasedAt ?? rejectedAt ?? '') >= Date.parse(createdAt),
      );
      return stageId === stage.id && (owner ?? currentRequest) === request;
    });

  return {
    currentSteps: [
      ...buildPastSteps(currentRequest, findOverrides(currentRequest), timezone),
      ...getFutureSteps(currentRequest),
    ],
    earlierRequests: requests
      .map((request) => ({
        request,
        steps: buildPastSteps(request, findOverrides(request), timezone),
      }))
      .reverse(),
  };
}
