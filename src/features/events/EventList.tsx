import type { ReactElement } from 'react';

import { RoleBadge, Row, RowGroup, Section } from '../../components/ui';
import { formatDateRange } from '../../helpers/dates';
import { ROLE_LABELS } from '../../helpers/labels';
import { useEventNavigation } from '../../hooks/events/useEventNavigation';
import { useServerNow } from '../../hooks/useServerNow';
import type { MemberEvent } from '../../services/api/types';
import { groupEvents } from './groupEvents';
import { TodayEventCard } from './TodayEventCard';

type Props = { events: MemberEvent[] };

export function EventList({ events }: Props): ReactElement {
  const { openEvent } = useEventNavigation();
  const { today, upcoming, past } = groupEvents(events, useServerNow());
  const sections = [
    { title: 'Upcoming', tone: 'info', sectionEvents: upcoming },
    { title: 'Past', tone: 'neutral', sectionEvents: past },
  ] as const;

  return (
    <>
      {today.map((event) => (
        <TodayEventCard key={event.id} event={event} onPress={() => openEvent(event.id)} />
      ))}
      {sections
        .filter(({ sectionEvents }) => sectionEvents.length > 0)
        .map(({ title, tone, sectionEvents }) => (
          <Section key={title} title={title}>
            <RowGroup>
              {sectionEvents.map(({ id, name, startDate, endDate, role }) => (
                <Row
                  key={id}
                  icon="calendar-outline"
                  tone={tone}
                  title={name}
                  subtitle={`${formatDateRange(startDate, endDate)}\n${ROLE_LABELS[role]}`}
                  isTitleBold
                  trailing={<RoleBadge role={role} />}
                  onPress={() => openEvent(id)}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
    </>
  );
}
