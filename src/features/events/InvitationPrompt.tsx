import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, EmptyState, Text } from '../../components/ui';
import { useIsKeyboardVisible } from '../../hooks/device/useIsKeyboardVisible';
import type { MemberEvent } from '../../services/api/types';
import { InviteCodeForm } from './InviteCodeForm';

type Props = { onJoin: (event: MemberEvent) => void; onCreateEvent: () => void };

/** The empty state of Events. The explanation is hidden while the keyboard is open. */
export function InvitationPrompt({ onJoin, onCreateEvent }: Props): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <>
      <View style={styles.prompt}>
        {!isKeyboardVisible && (
          <EmptyState
            icon="ticket-outline"
            title="You need an invitation"
            message="Ask your organiser for a 6-character code. It sets your event and your role."
            style={styles.explanation}
          />
        )}
        <Card>
          <Text isBold>Enter invite code</Text>
          <InviteCodeForm onJoin={onJoin} />
        </Card>
      </View>
      <Button label="Organising a rally? Create an event" variant="link" onPress={onCreateEvent} />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center' },
  explanation: { flexGrow: 0, paddingTop: 0 },
});
