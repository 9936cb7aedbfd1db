import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../components/ui';
import { joinDetails } from '../../helpers/format';
import type { EventAlert } from '../../services/eventAlerts/types';
import { colors, CONTENT_MAX_WIDTH_DP, spacing } from '../../theme';

const ICON_BY_TOPIC = {
  newIncident: 'warning',
  assignment: 'warning',
  clearance: 'flag',
  role: 'person',
} as const;

type Props = {
  alert: EventAlert;
  otherCount: number;
  /** Called when a tap opens the alert's subject. */
  onOpen?: () => void;
  onDismiss: () => void;
};

export function AlertBar({ alert, otherCount, onOpen, onDismiss }: Props): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { incidentId, stageId } = alert;

  function openSubject(): void {
    onOpen?.();
    if (incidentId) navigation.navigate('IncidentDetail', { incidentId });
    else if (stageId) navigation.navigate('Clearance', { stageId });
  }

  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.xs }]}>
      <Banner
        tone={alert.isUrgent ? 'danger' : 'info'}
        icon={alert.isUrgent ? 'warning' : ICON_BY_TOPIC[alert.topic]}
        title={alert.title}
        message={joinDetails(alert.body, otherCount > 0 && `${otherCount} more`)}
        onPress={alert.topic === 'role' ? undefined : openSubject}
        onDismiss={alert.isRepeating ? undefined : onDismiss}
        isPinned
        style={styles.banner}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { padding: spacing.sm, alignItems: 'center', backgroundColor: colors.panel },
  banner: { width: '100%', maxWidth: CONTENT_MAX_WIDTH_DP },
});
