import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '../../components/ui';
import { colors, radius, shadows, spacing, touchTarget } from '../../theme';
import { ReportButton } from './ReportButton';

type Props = { stageId: string; unresolvedCount: number; onReport: () => void };

export function StageMapActions({ stageId, unresolvedCount, onReport }: Props): ReactElement {
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      <SideAction
        icon="list"
        label="Incidents"
        unresolvedCount={unresolvedCount}
        onPress={() => navigation.navigate('StageIncidents', { stageId })}
      />
      <ReportButton onPress={onReport} />
      <SideAction
        icon="flag-outline"
        label="Clearance"
        onPress={() => navigation.navigate('Clearance', { stageId })}
      />
    </View>
  );
}

type SideActionProps = {
  icon: IconName;
  label: string;
  unresolvedCount?: number;
  onPress: () => void;
};

function SideAction({ icon, label, unresolvedCount = 0, onPress }: SideActionProps): ReactElement {
  return (
    <Touchable
      aria-label={unresolvedCount > 0 ? `${label}, ${unresolvedCount} unresolved` : label}
      onPress={onPress}
      style={styles.action}
    >
      <View style={styles.circle}>
        <Icon name={icon} size={28} />
        {unresolvedCount > 0 && (
          <View style={styles.badge}>
            <Text variant="caption" tone="inverse" isBold isTabular maxFontSizeMultiplier={1.2}>
              {unresolvedCount}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.label}>
        <Text variant="caption" isBold numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 362,
    pointerEvents: 'box-none',
  },
  // Both side actions have one width, which keeps Report centred.
  action: { width: 84, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: touchTarget.gloved,
    height: touchTarget.gloved,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.panel,
  },
  // The backing keeps the label readable over the route and over map tiles.
  label: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.map,
  },
});
