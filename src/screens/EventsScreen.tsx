import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, IconButton, PageHeader, QueryView, Screen } from '../components/ui';
import { EventActions } from '../features/events/EventActions';
import { EventList } from '../features/events/EventList';
import { InvitationPrompt } from '../features/events/InvitationPrompt';
import { RevocationBanner } from '../features/events/RevocationBanner';
import { QueuedReportsCard } from '../features/settings/QueuedReportsRow';
import { useHasSignal } from '../hooks/device/useHasSignal';
import { useEvents } from '../hooks/events/useEvents';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import type { StackScreenProps } from '../navigation/routes';
import type { MemberEvent } from '../services/api/types';
import { spacing } from '../theme';

export function EventsScreen({ navigation }: StackScreenProps<'Events'>): ReactElement {
  const eventsQuery = useEvents();
  const { refetch } = eventsQuery;
  const hasSignal = useHasSignal();
  const refresh = usePullToRefresh(refetch);
  const [joinedEvent, setJoinedEvent] = useState<MemberEvent | null>(null);
  const actions = {
    onJoin: setJoinedEvent,
    onCreateEvent: () => navigation.navigate('CreateEvent'),
  };

  // This screen stays mounted under an open event, where stage counts and roles change.
  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
      return () => setJoinedEvent(null);
    }, [refetch]),
  );

  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label="Settings"
      onPress={() => navigation.navigate('Settings')}
      style={styles.settingsButton}
    />
  );

  return (
    <Screen header={<PageHeader title="Events" trailing={settingsButton} />} refresh={refresh}>
      <RevocationBanner />
      {joinedEvent && (
        <Banner
          tone="success"
          title={`You joined ${joinedEvent.name}`}
          message="Open it to see its stages."
          onDismiss={() => setJoinedEvent(null)}
        />
      )}
      <QueuedReportsCard />
      <QueryView query={eventsQuery} errorTitle="Can’t load your events" isOffline={!hasSignal}>
        {(events) =>
          events.length === 0 ? (
            <InvitationPrompt {...actions} />
          ) : (
            <>
              <EventList events={events} />
              <EventActions {...actions} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  settingsButton: { marginRight: -spacing.md },
});
