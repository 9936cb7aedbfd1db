import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ErrorText } from '../../components/ui';
import { ROLE_LABELS } from '../../helpers/labels';
import { useCreateInvite } from '../../hooks/crew/useCrewActions';
import { getErrorText } from '../../lib/errorText';
import type { Invite } from '../../services/api/types';
import { colors } from '../../theme';

type Props = { invite: Invite };

/** Creates a new code with the role and the expiry of `invite`. */
export function RepeatInviteAction({ invite: { role, expiresAt } }: Props): ReactElement {
  const { error, isPending, mutate } = useCreateInvite();

  return (
    <>
      <Button
        label={`Another for ${ROLE_LABELS[role]}`}
        icon="add"
        variant="link"
        size="small"
        isPending={isPending}
        onPress={() => mutate({ role, expiresAt })}
        style={styles.button}
      />
      <ErrorText message={error && getErrorText(error)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: -4, backgroundColor: colors.accentTint },
});
