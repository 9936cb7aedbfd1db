import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../components/ui';
import { formatStageCode, STAGE_STATUS_LABELS } from '../../helpers/labels';
import type { Stage } from '../../services/api/types';
import { colors, radius, spacing, touchTarget } from '../../theme';
import type { SettableStatus } from './statusChange';

const STATUSES: SettableStatus[] = ['closed', 'live'];
const SELECTED_TONES = { closed: 'primary', live: 'warning' } as const;

type Props = {
  stage: Stage;
  pendingStatus?: SettableStatus | null;
  onSelect: (status: SettableStatus) => void;
};

/** One button per status, so that a double tap cannot undo itself. Neither is on when cleared. */
export function StatusSwitch({ stage, pendingStatus, onSelect }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label={`${formatStageCode(stage)} status`} style={styles.track}>
      {STATUSES.map((status) => {
        const isSelected = status === stage.status;
        return (
          <Touchable
            key={status}
            role="radio"
            aria-label={`${formatStageCode(stage)} ${STAGE_STATUS_LABELS[status]}`}
            aria-checked={isSelected}
            aria-busy={status === pendingStatus}
            disabled={!!pendingStatus}
            onPress={() => !isSelected && onSelect(status)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles[status]]}>
              {status === pendingStatus ? (
                <ActivityIndicator color={colors.textSecondary} aria-hidden />
              ) : (
                <Text
                  variant="label"
                  isBold={isSelected}
                  tone={isSelected ? SELECTED_TONES[status] : 'secondary'}
                >
                  {STAGE_STATUS_LABELS[status]}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexGrow: 1,
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  target: { flexGrow: 1, minWidth: 66, minHeight: touchTarget.standard, padding: 3 },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control - 3,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  closed: { backgroundColor: colors.card, borderColor: colors.inactive },
  live: { backgroundColor: colors.warningTint, borderColor: colors.warning },
});
