import { formatTimeAgo } from '../../helpers/format';
import { isOfflineStatus, type ConnectionStatus } from '../../services/live/connection';

/** Two polling intervals: polling keeps younger data current while the socket reconnects. */
const RECONNECTING_MAX_AGE_MS = 30_000;

type NoticeInput = {
  connectionStatus: ConnectionStatus;
  /** Null until the incidents have loaded once. */
  ageMs: number | null;
};

type Notice = { tone: 'neutral' | 'warning' | 'danger'; title: string; message: string };

/** A map without pins reads as "all clear", so missing or old incidents are always announced. */
export function getIncidentNotice({ connectionStatus, ageMs }: NoticeInput): Notice | null {
  const isOffline = isOfflineStatus(connectionStatus);
  if (ageMs === null) {
    return isOffline
      ? {
          tone: 'danger',
          title: 'Incidents not loaded',
          message: 'Hazards may be missing. Ask by radio.',
        }
      : {
          tone: 'neutral',
          title: 'Loading incidents',
          message: 'Hazards may be missing until then.',
        };
  }

  const isOld = connectionStatus === 'reconnecting' && ageMs > RECONNECTING_MAX_AGE_MS;
  if (!isOffline && !isOld) return null;
  return {
    tone: 'warning',
    title: 'Hazards may be missing',
    message: `Last updated ${formatTimeAgo(ageMs)}`,
  };
}
