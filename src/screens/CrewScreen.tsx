import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, PageHeader, QueryView, Screen } from '../components/ui';
import { formatCrewSummary, selectSections } from '../features/crew/crewItems';
import { CrewList } from '../features/crew/CrewList';
import { InviteSheet } from '../features/crew/InviteSheet';
import { useCrew } from '../hooks/crew/useCrew';
import { useIsOffline } from '../hooks/useIsOffline';
import { useServerNow } from '../hooks/useServerNow';
import { spacing } from '../theme';

export function CrewScreen(): ReactElement {
  const crewQuery = useCrew();
  const nowMs = useServerNow();
  const isOffline = useIsOffline();
  const [isInviting, setIsInviting] = useState(false);
  // A new key resets the list's search and scroll position, so that the new code is in view.
  const [listKey, setListKey] = useState(0);

  function showNewInvite(): void {
    setIsInviting(false);
    setListKey(listKey + 1);
  }

  const header = (
    <PageHeader
      title="Crew"
      subtitle={crewQuery.data && formatCrewSummary(selectSections(crewQuery.data, nowMs))}
      trailing={
        <Button
          label="Invite"
          icon="add"
          size="small"
          isDisabled={!crewQuery.data}
          onPress={() => setIsInviting(true)}
          style={styles.inviteButton}
        />
      }
    />
  );

  return (
    <Screen header={header} isScrollable={false} contentStyle={styles.content}>
      <QueryView query={crewQuery} errorTitle="Can’t load the crew" isOffline={isOffline}>
        {(crew) => <CrewList key={listKey} crew={crew} nowMs={nowMs} />}
      </QueryView>
      {isInviting && <InviteSheet onCreated={showNewInvite} onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  inviteButton: { paddingHorizontal: spacing.lg },
});
