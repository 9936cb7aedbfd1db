import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ConnectionChip, Icon, PanelHeader, Text } from '../../components/ui';
import { joinDetails } from '../../helpers/format';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import type { Incident } from '../../services/api/types';
import { colors, PINNED_TEXT_MAX_FONT_SCALE, spacing } from '../../theme';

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
    >
      <View style={styles.note}>
        <Icon name="phone-portrait-outline" size={14} color={colors.panelTextSecondary} />
        <Text
          variant="caption"
          tone="panelSecondary"
          maxFontSizeMultiplier={PINNED_TEXT_MAX_FONT_SCALE}
        >
          Alerts need the app on screen
        </Text>
      </View>
    </PanelHeader>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
