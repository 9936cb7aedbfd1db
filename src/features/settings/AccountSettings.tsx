import { useState, type ReactElement } from 'react';

import { Row, RowGroup, Section, Sheet } from '../../components/ui';
import { joinDetails } from '../../helpers/format';
import { ROLE_LABELS } from '../../helpers/labels';
import { useEventNavigation } from '../../hooks/events/useEventNavigation';
import { useOptionalOpenEvent } from '../../hooks/events/useOpenEvent';
import { useUser } from '../../hooks/session/useSession';
import { DisplayNameForm } from '../account/DisplayNameForm';
import { SignOutSheet } from './SignOutSheet';

export function AccountSettings(): ReactElement {
  const user = useUser();
  const event = useOptionalOpenEvent();
  const { closeEvent } = useEventNavigation();
  const [openSheet, setOpenSheet] = useState<'name' | 'signOut' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Section title="Account">
      <RowGroup>
        <Row
          icon="person-outline"
          title={user.displayName ?? 'Add your name'}
          subtitle={user.email}
          onPress={() => setOpenSheet('name')}
        />
        {event && (
          <Row
            icon="swap-horizontal"
            title="Switch event"
            subtitle={joinDetails(event.name, ROLE_LABELS[event.role])}
            onPress={closeEvent}
          />
        )}
        <Row
          icon="log-out-outline"
          tone="danger"
          title="Sign out"
          trailing={null}
          onPress={() => setOpenSheet('signOut')}
        />
      </RowGroup>
      <Sheet
        isVisible={openSheet === 'name'}
        title="Change your name"
        subtitle="HQ sees it in the crew list."
        onClose={closeSheet}
      >
        <DisplayNameForm submitLabel="Save" onSaved={closeSheet} />
      </Sheet>
      <SignOutSheet isVisible={openSheet === 'signOut'} onClose={closeSheet} />
    </Section>
  );
}
