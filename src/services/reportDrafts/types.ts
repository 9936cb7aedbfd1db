import type { StoreApi } from 'zustand/vanilla';

import type { IncidentType, Severity, Stage } from '../api/types';
import type { RecordKey } from '../recordStorage';
import type { ReportContext, ReportPayload } from '../reportQueue/types';

export type CapturedPosition = Pick<
  ReportPayload,
  'lat' | 'lng' | 'accuracyM' | 'heading' | 'distanceFromStartM' | 'isLowAccuracy' | 'isOffRoute'
>;

/** The form's values, as typed. */
export type DraftFields = {
  severity: Severity;
  type: IncidentType;
  /** Null until the user sets the switch; the severity and the type decide until then. */
  hazardOverride: boolean | null;
  typedKm: string;
  carNumber: string;
  note: string;
};

/** A report between the Report tap and Send. Its `id` becomes the report's `clientId`. */
export type ReportDraft = RecordKey &
  ReportContext & {
    stageId: string;
    stageLengthM: number;
    routeVersion: number;
    createdAt: string;
    /** A report of a scene elsewhere, which therefore takes no position from this phone. */
    isRadioCall: boolean;
    position: CapturedPosition | null;
    /** True while a new fix can still replace `position`. */
    isAwaitingFix: boolean;
    fields: DraftFields;
    photoFileName: string | null;
  };

/** Covers every account that has used this phone: filter by `userId`. */
export type DraftsState = { drafts: ReportDraft[]; lastSentId: string | null };

type NewDraft = ReportContext &
  Pick<ReportDraft, 'userId' | 'isRadioCall'> & {
    stage: Pick<Stage, 'id' | 'lengthM' | 'routeVersion'>;
  };

export type ReportDrafts = {
  store: StoreApi<DraftsState>;
  /** Reads the drafts that an earlier process left. Call it after the queue has loaded. */
  load: () => Promise<void>;
  /** Captures the position and the time, and returns the draft's id. */
  start: (draft: NewDraft) => string;
  setFields: (draftId: string, fields: DraftFields) => void;
  /** Replaces the draft's photo, and deletes the previous file. */
  setPhoto: (draftId: string, photoFileName: string | null) => void;
  /** Moves the draft to the queue without waiting. A second call does nothing. */
  send: (draftId: string) => void;
  discard: (draftId: string) => void;
};
