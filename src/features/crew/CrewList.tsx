import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button, EmptyState, Section, TextField } from '../../components/ui';
import type { Crew } from '../../hooks/crew/useCrew';
import { useUser } from '../../hooks/session/useSession';
import { spacing } from '../../theme';
import { buildCrewItems, type CrewItem, selectSections, sortMembers } from './crewItems';
import { InviteCard } from './InviteCard';
import { MemberRow } from './MemberRow';
import { isLastHq } from './members';
import { MemberSheet } from './MemberSheet';
import { RepeatInviteAction } from './RepeatInviteAction';
import { RevokeInviteSheet } from './RevokeInviteSheet';

const SEARCH_MIN_MEMBER_COUNT = 12;

type Props = { crew: Crew; nowMs: number };

export function CrewList({ crew, nowMs }: Props): ReactElement {
  const currentUserId = useUser().id;
  const [query, setQuery] = useState('');
  const [areInvitesExpanded, setAreInvitesExpanded] = useState(false);
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const [codeToRevoke, setCodeToRevoke] = useState<string | null>(null);
  const members = useMemo(() => sortMembers(crew.members), [crew.members]);
  const sections = selectSections({ ...crew, members }, nowMs, query);
  const selectedMember = members.find(({ userId }) => userId === selectedUserId);
  const isOnlyMember = members.length === 1 && sections.invites.length === 0;

  function renderItem({ item }: { item: CrewItem }): ReactElement {
    switch (item.kind) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <Section title={item.title} />
          </View>
        );
      case 'invite':
        return (
          <InviteCard
            invite={item.invite}
            nowMs={nowMs}
            onRevoke={() => setCodeToRevoke(item.invite.code)}
          >
            {item.isNewest && <RepeatInviteAction invite={item.invite} />}
          </InviteCard>
        );
      case 'inviteToggle':
        return (
          <Button
            label={areInvitesExpanded ? 'Show fewer' : `Show all ${item.inviteCount} invites`}
            variant="link"
            size="small"
            onPress={() => setAreInvitesExpanded(!areInvitesExpanded)}
          />
        );
      case 'member':
        return (
          <MemberRow
            member={item.member}
            isCurrentUser={item.member.userId === currentUserId}
            isFirst={item.isFirst}
            isLast={item.isLast}
            onPress={setSelectedUserId}
          />
        );
    }
  }

  return (
    <>
      {members.length >= SEARCH_MIN_MEMBER_COUNT && (
        <TextField
          label="Search the crew"
          isLabelHidden
          icon="search"
          placeholder="Name, role or code"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <FlatList
        data={buildCrewItems(sections, areInvitesExpanded)}
        renderItem={renderItem}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        windowSize={7}
        style={styles.list}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone="neutral"
            title="No one matches"
            message="Try another name, email address, role or code."
          />
        }
        ListFooterComponent={
          isOnlyMember ? (
            <EmptyState
              icon="people-outline"
              title="Bring in your crew"
              message="Tap Invite and share one code with each person. They appear here as they join."
            />
          ) : null
        }
      />
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          isLastHq={isLastHq(selectedMember, members)}
          onClose={() => setSelectedUserId(null)}
        />
      )}
      {codeToRevoke && (
        <RevokeInviteSheet code={codeToRevoke} onClose={() => setCodeToRevoke(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The scroll indicator runs along the screen's edge instead of over the cards.
  list: { marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  heading: { marginBottom: spacing.sm },
});
