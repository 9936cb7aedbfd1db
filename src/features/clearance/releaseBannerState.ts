import type { IconName } from '../../components/ui';
import { formatClockTime } from '../../helpers/dates';
import { formatStageCode } from '../../helpers/labels';
import type { ClearanceRequest, Stage } from '../../services/api/types';
import type { ConnectionStatus } from '../../services/live/connection';

type ReleaseBannerState = {
  tone: 'success' | 'danger' | 'panel';
  icon: IconName;
  title: string;
  message: string;
  canAcknowledge: boolean;
};

type ReleaseBannerInput = {
  stage: Stage;
  request: ClearanceRequest;
  status: ConnectionStatus;
  timezone: string;
};

/** The banner is green only while the connection proves that the approval holds. */
export function getReleaseBannerState(input: ReleaseBannerInput): ReleaseBannerState {
  const { stage, request, status, timezone } = input;
  const code = formatStageCode(stage);

  if (stage.blockingIncidentCount > 0) {
    return {
      tone: 'danger',
      icon: 'hand-left',
      title: `${code} is not clear`,
      message: 'A Critical incident blocks the release. Do not start.',
      canAcknowledge: false,
    };
  }
  if (status !== 'connected') {
    const isReachable = status === 'reconnecting';
    return {
      tone: 'panel',
      icon: isReachable ? 'sync' : 'cloud-offline',
      title: `${code} release can’t be confirmed`,
      message: `${isReachable ? 'Checking with HQ' : 'No connection to HQ'}. Use the radio before you start.`,
      // The server checks the release again, and polling can work where the socket does not.
      canAcknowledge: isReachable,
    };
  }
  return {
    tone: 'success',
    icon: 'flag',
    title: `${code} is released`,
    message: `Approved by HQ at ${formatClockTime(request.approvedAt ?? request.requestedAt, timezone)}`,
    canAcknowledge: true,
  };
}
