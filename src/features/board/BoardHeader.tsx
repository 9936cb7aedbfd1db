import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { ConnectionChip, PanelHeader } from '../../components/ui';
import { joinDetails } from '../../helpers/format';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import type { Incident } from '../../services/api/types';

type Props = { incidents: Incident[] | undefined; style?: StyleProp<ViewStyle> };

export function BoardHeader({ incidents, style }: Props): ReactElement {
  const event = useOpenEvent();
  const status = useConnectionStatus();
  const unresolvedCount = incidents?.filter((incident) => incident.status !== 'resolved').length;
  // Zero reads as an all-clear, which only a live connection can confirm.
  const hasCount = unresolvedCount !== undefined && (unresolvedCount > 0 || status === 'connected');

  return (
    <PanelHeader
      title="Live board"
      subtitle={joinDetails(hasCount && `${unresolvedCount} unresolved`, event.name)}
      trailing={<ConnectionChip status={status} isOnPanel />}
      style={style}
    />
  );
}
