import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoleBadge, Row } from '../../components/ui';
import { joinDetails } from '../../helpers/format';
import { ROLE_LABELS } from '../../helpers/labels';
import type { Member } from '../../services/api/types';
import { colors, radius, spacing } from '../../theme';
import { getMemberName } from './members';

type Props = {
  member: Member;
  isCurrentUser: boolean;
  isFirst: boolean;
  isLast: boolean;
  onPress: (userId: string) => void;
};

/** Draws its own slice of the section's card, because the rows are virtualised. */
export const MemberRow = memo(function MemberRow(props: Props): ReactElement {
  const { member, isCurrentUser, isFirst, isLast, onPress } = props;
  const name = getMemberName(member);
  const details = joinDetails(
    ROLE_LABELS[member.role],
    isCurrentUser && 'you',
    !member.active && 'revoked',
  );

  return (
    <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
      <View style={!isFirst && styles.divider}>
        <Row
          leading={
            <View style={!member.active && styles.revokedBadge}>
              <RoleBadge role={member.role} isWide />
            </View>
          }
          title={name}
          subtitle={details}
          isTitleBold={member.active}
          aria-label={`${name}, ${details}`}
          onPress={() => onPress(member.userId)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  slice: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstSlice: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
  },
  lastSlice: {
    marginBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.control,
    borderBottomRightRadius: radius.control,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  revokedBadge: { opacity: 0.6 },
});
