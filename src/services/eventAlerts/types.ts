import type { AlertMessage } from '../device';

/** A condition in the open event that needs this user's attention for as long as it holds. */
export type EventAlert = AlertMessage & {
  /** The same condition keeps its key, so that it is announced once. */
  key: string;
  topic: 'newIncident' | 'assignment' | 'clearance' | 'role';
  stageId?: string;
  isUrgent: boolean;
  /** The sound repeats, and the notice cannot be dismissed. */
  isRepeating?: boolean;
};
