import type { ReactElement } from 'react';

import { Section, Timeline } from '../../components/ui';
import { formatCalendarDate, getCalendarDate } from '../../helpers/dates';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import type { Clearance, Stage } from '../../services/api/types';
import { getClearanceTimeline } from './clearanceTimeline';

type Props = { stage: Stage; clearance: Clearance };

export function ClearanceHistory({ stage, clearance }: Props): ReactElement {
  const { timezone } = useOpenEvent();
  const { currentSteps, earlierRequests } = getClearanceTimeline(stage, clearance, timezone);

  return (
    <>
      <Section title="Timeline">
        <Timeline steps={currentSteps} />
      </Section>
      {earlierRequests.map(({ request, steps }) => (
        <Section
          key={request.id}
          title={`Earlier request · ${formatCalendarDate(getCalendarDate(request.requestedAt, timezone))}`}
        >
          <Timeline steps={steps} />
        </Section>
      ))}
    </>
  );
}
