import type { StoreApi } from 'zustand/vanilla';

import type { ErrorCode, Incident, IncidentCreate } from '../api/types';
import type { RecordKey } from '../recordStorage';

/** `sentAt` is added at each upload attempt. */
export type ReportPayload = Required<Omit<IncidentCreate, 'sentAt'>>;

/** What describes a report to its author when the event's data is no longer on the phone. */
export type ReportContext = { eventId: string; stageLabel: string; timezone: string };

/** Why retries stopped. `status` is null when the cause is on the phone. */
export type UploadFailure = { code: ErrorCode | 'photo_missing'; status: number | null };

type UploadFields = RecordKey &
  ReportContext & {
    /** The number of attempts that did not deliver the entry. */
    attemptCount: number;
    failure: UploadFailure | null;
  };

/** A report that the server has not confirmed. Its `id` is the payload's `clientId`. */
export type QueuedReport = UploadFields & {
  kind: 'report';
  payload: ReportPayload;
  photoFileName: string | null;
};

/** The photo of an incident that the server already has. */
export type QueuedPhoto = UploadFields & {
  kind: 'photo';
  incident: Pick<
    Incident,
    'id' | 'severity' | 'type' | 'carNumber' | 'distanceFromStartM' | 'createdAt'
  >;
  photoFileName: string;
};

export type QueueEntry = QueuedReport | QueuedPhoto;

/** Covers every account that has used this phone: filter by `userId`. */
export type QueueState = {
  loadStatus: 'loading' | 'loaded' | 'failed';
  entries: QueueEntry[];
  /** Entries that exist in memory only, because the last write to storage failed. */
  unstoredIds: string[];
  /** Stored values that this version of the app cannot read. */
  unreadableKeys: RecordKey[];
};

type NewReport = ReportContext & Pick<QueuedReport, 'userId' | 'payload' | 'photoFileName'>;

export type ReportQueue = {
  store: StoreApi<QueueState>;
  /** Reads the stored entries and uploads those of the signed-in user. Never rejects. */
  load: () => Promise<void>;
  /** Resolves after the write to storage. If that fails, the id is in `unstoredIds`. */
  addReport: (report: NewReport) => Promise<void>;
  addPhoto: (incident: Incident, context: ReportContext, photoFileName: string) => Promise<void>;
  /** Puts the failed entries that match `predicate` back in the queue. */
  requeue: (predicate: (entry: QueueEntry) => boolean) => void;
  /** Deletes a failed or unreadable entry. Rejects, and keeps it, when storage fails. */
  discard: (key: RecordKey) => Promise<void>;
  /** Uploads every waiting entry now, whatever its backoff. */
  flush: () => void;
  /** Abandons the requests in progress for entries of `kinds`, then flushes. */
  restartUploads: (kinds: QueueEntry['kind'][]) => void;
  /** Starts the retries whose timers should have fired. */
  retryOverdue: () => void;
  /** Abandons every request and timer. */
  stop: () => void;
};
