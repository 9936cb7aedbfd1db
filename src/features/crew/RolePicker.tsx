import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text, Touchable } from '../../components/ui';
import { ROLE_LABELS, ROLES } from '../../helpers/labels';
import type { Role } from '../../services/api/types';
import { colors, radius, spacing, touchTarget } from '../../theme';

const SAFETY_CAR_DUTIES = 'Drives the stage, reports and gets hazard alerts.';
const RESPONSE_DUTIES = 'Is alerted to the incidents that HQ assigns, and acknowledges them.';

const ROLE_DUTIES: Record<Role, string> = {
  HQ: 'Full control: incidents, clearance, stages and crew.',
  SC: 'Sees every incident on the Live board, and reports.',
  RACB: 'Requests the release of a stage, and reports.',
  '000': SAFETY_CAR_DUTIES,
  '00': SAFETY_CAR_DUTIES,
  '0': 'Drives the stage, reports and acknowledges its release.',
  CC: 'Reports from a post and sees that stage’s incidents.',
  TC: 'Reports from a time control and sees that stage’s incidents.',
  MED: RESPONSE_DUTIES,
  REC: RESPONSE_DUTIES,
};

/** Two columns at normal text size, and one when large text needs the width. */
const MIN_OPTION_WIDTH_DP = 130;

type Props = { value: Role; onChange: (role: Role) => void };

export function RolePicker({ value, onChange }: Props): ReactElement {
  const minWidth = MIN_OPTION_WIDTH_DP * useWindowDimensions().fontScale;

  return (
    <>
      <View role="radiogroup" aria-label="Role" style={styles.grid}>
        {ROLES.map((role) => (
          <Touchable
            key={role}
            role="radio"
            aria-label={ROLE_LABELS[role]}
            aria-checked={role === value}
            onPress={() => onChange(role)}
            style={[styles.option, { minWidth }, role === value && styles.selectedOption]}
          >
            <Text variant="label" isBold isCentered tone={role === value ? 'inverse' : 'primary'}>
              {ROLE_LABELS[role]}
            </Text>
          </Touchable>
        ))}
      </View>
      <Text variant="label" tone="secondary" aria-live="polite" style={styles.duties}>
        {ROLE_DUTIES[value]}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: touchTarget.standard,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  selectedOption: { backgroundColor: colors.panel },
  // Two lines, so that a longer text does not move the options under the user's finger.
  duties: { minHeight: 38 },
});
