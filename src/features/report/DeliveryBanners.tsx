import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, useIsScreenFocused } from '../../components/ui';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import { useIncidents } from '../../hooks/incidents/useIncidents';
import { usePendingPhoto } from '../../hooks/reports/usePendingPhoto';
import { useReportDrafts } from '../../hooks/reports/useReportDrafts';
import { useReportQueue } from '../../hooks/reports/useReportQueue';
import { useUser } from '../../hooks/session/useSession';
import { useServerNow } from '../../hooks/useServerNow';
import type { ReportDraft } from '../../services/reportDrafts/types';
import { spacing } from '../../theme';
import {
  findLatestReport,
  getDraftNotice,
  getFailedPhotoNotice,
  getReceiptNotice,
  getStorageNotice,
  getUnsentNotice,
  isFirstAttemptRunning,
  SENDING_NOTICE,
  type Notice,
} from './deliveryNotices';

/** A report that takes longer than this is shown as unsent, without waiting for the timeout. */
const SENDING_NOTICE_DURATION_MS = 2_000;

type Props = {
  /** Limits the delivery confirmation to one stage. Unsent reports show whatever their stage. */
  stageId?: string;
};

/** Tells the reporter what HQ has and has not received. Renders nothing without a notice. */
export function DeliveryBanners({ stageId }: Props): ReactElement | null {
  const navigation = useNavigation();
  const queue = useReportQueue();
  const isSending = useTimeLimitedFlag(isFirstAttemptRunning(queue), SENDING_NOTICE_DURATION_MS);
  const draft = useUnfinishedDraft();
  const receipt = useReceipt(stageId);

  const unsentNotice = isSending ? SENDING_NOTICE : getUnsentNotice(queue);
  const queueNotices = [
    unsentNotice ?? getFailedPhotoNotice(queue),
    getStorageNotice(queue),
  ].filter((notice) => notice !== null);
  // A green banner beside an unsent or unfinished report could be read as its confirmation.
  const isReceiptShown = receipt && !unsentNotice && !draft;
  if (queueNotices.length === 0 && !draft && !receipt) return null;

  return (
    <View style={styles.banners}>
      {queueNotices.map((notice) => (
        <Banner
          key={notice.icon}
          {...notice}
          isFloating
          onPress={() => navigation.navigate('ReportQueue')}
        />
      ))}
      {draft && (
        <Banner
          {...getDraftNotice(draft)}
          isFloating
          onPress={() => navigation.navigate('QuickReport', { draftId: draft.id })}
        />
      )}
      {isReceiptShown && (
        <Banner
          {...receipt.notice}
          isFloating
          trailing={null}
          onPress={() => navigation.navigate('IncidentDetail', { incidentId: receipt.incidentId })}
        />
      )}
    </View>
  );
}

function useUnfinishedDraft(): ReportDraft | undefined {
  const eventId = useOpenEvent().id;
  const draft = useReportDrafts().find((candidate) => candidate.eventId === eventId);
  // The draft of a form that covers this screen is in progress, not abandoned.
  return useIsScreenFocused() ? draft : undefined;
}

function useReceipt(stageId: string | undefined): { incidentId: string; notice: Notice } | null {
  const incident = findLatestReport(useIncidents(stageId).data ?? [], useUser().id, stageId);
  const hasPendingPhoto = usePendingPhoto(incident?.id) !== null;
  const nowMs = useServerNow();
  const notice = incident && getReceiptNotice(incident, { nowMs, hasPendingPhoto });
  return incident && notice ? { incidentId: incident.id, notice } : null;
}

/** Follows `isActive`, but for at most `durationMs` each time it becomes true. */
function useTimeLimitedFlag(isActive: boolean, durationMs: number): boolean {
  const [hasExpired, setHasExpired] = useState(false);
  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setTimeout(() => setHasExpired(true), durationMs);
    return () => {
      clearTimeout(timer);
      setHasExpired(false);
    };
  }, [isActive, durationMs]);
  return isActive && !hasExpired;
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm },
});
