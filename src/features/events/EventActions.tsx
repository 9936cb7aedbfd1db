import { useState, type ReactElement } from 'react';

import { Row, RowGroup, Sheet } from '../../components/ui';
import type { MemberEvent } from '../../services/api/types';
import { InviteCodeForm } from './InviteCodeForm';

type Props = { onJoin: (event: MemberEvent) => void; onCreateEvent: () => void };

export function EventActions({ onJoin, onCreateEvent }: Props): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handleJoin(event: MemberEvent): void {
    setIsSheetVisible(false);
    onJoin(event);
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="ticket-outline"
          title="Enter invite code"
          onPress={() => setIsSheetVisible(true)}
        />
        <Row icon="add" title="Create an event" onPress={onCreateEvent} />
      </RowGroup>
      <Sheet
        isVisible={isSheetVisible}
        title="Enter invite code"
        subtitle="The 6 characters from your organiser."
        onClose={() => setIsSheetVisible(false)}
      >
        <InviteCodeForm autoFocus onJoin={handleJoin} />
      </Sheet>
    </>
  );
}
