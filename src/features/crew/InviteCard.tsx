import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Card, ErrorText, type IconName, RoleBadge, Text } from '../../components/ui';
import { joinDetails } from '../../helpers/format';
import { ROLE_LABELS } from '../../helpers/labels';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import type { Invite } from '../../services/api/types';
import { spacing } from '../../theme';
import { formatExpiry } from './invites';
import { useInviteSharing } from './useInviteSharing';

/** Below this width, the three buttons fit on one line only without their icons. */
const ICONS_MIN_WIDTH_DP = 375;

type Props = { invite: Invite; nowMs: number; onRevoke: () => void; children?: ReactNode };

export function InviteCard({ invite, nowMs, onRevoke, children }: Props): ReactElement {
  const { code, role, expiresAt } = invite;
  const { timezone } = useOpenEvent();
  const { isCopied, errorText, shareInvite, copyCode } = useInviteSharing(invite);
  const hasIcons = useWindowDimensions().width >= ICONS_MIN_WIDTH_DP;

  const renderAction = (label: string, icon: IconName, onPress: () => void): ReactElement => (
    <Button
      label={label}
      aria-label={`${label} ${code}`}
      icon={hasIcons ? icon : undefined}
      variant="secondary"
      size="small"
      onPress={onPress}
      style={styles.action}
    />
  );

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.header}>
          <Text
            variant="title"
            aria-label={[...code].join(' ')}
            selectable
            maxFontSizeMultiplier={1.15}
            style={styles.code}
          >
            {code}
          </Text>
          <RoleBadge role={role} />
        </View>
        <Text variant="label" tone="secondary">
          {joinDetails(ROLE_LABELS[role], `expires ${formatExpiry(expiresAt, timezone, nowMs)}`)}
        </Text>
      </View>
      <View style={styles.actions}>
        {renderAction('Share', 'share-outline', shareInvite)}
        {isCopied
          ? renderAction('Copied', 'checkmark', copyCode)
          : renderAction('Copy', 'copy-outline', copyCode)}
        {renderAction('Revoke', 'close', onRevoke)}
      </View>
      <ErrorText message={errorText} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  code: { flex: 1, fontSize: 32, lineHeight: 40, letterSpacing: 5 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.sm },
});
