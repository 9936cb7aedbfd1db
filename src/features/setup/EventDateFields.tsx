import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { getCalendarDate } from '../../helpers/dates';
import { DateTimeField } from './DateTimeField';
import type { EventFormValues } from './eventFormValues';

/** A calendar date has no timezone. The pickers edit it as midnight UTC, whatever the event's. */
const PICKER_PROPS = { mode: 'date', timezone: 'UTC' } as const;

const toCalendarDate = (date: Date): string =>
  getCalendarDate(date.getTime(), PICKER_PROPS.timezone);

type Props = { control: Control<EventFormValues> };

/** The last day is never before the first: moving one past the other moves both. */
export function EventDateFields({ control }: Props): ReactElement {
  const start = useController({ control, name: 'startDate' }).field;
  const end = useController({ control, name: 'endDate' }).field;

  function changeStartDate(startDate: string): void {
    start.onChange(startDate);
    if (startDate > end.value) end.onChange(startDate);
  }

  function changeEndDate(endDate: string): void {
    end.onChange(endDate);
    if (endDate < start.value) start.onChange(endDate);
  }

  return (
    <>
      <DateTimeField
        {...PICKER_PROPS}
        label="First day"
        value={new Date(start.value)}
        onChange={(date) => changeStartDate(toCalendarDate(date))}
      />
      <DateTimeField
        {...PICKER_PROPS}
        label="Last day"
        value={new Date(end.value)}
        onChange={(date) => changeEndDate(toCalendarDate(date))}
      />
    </>
  );
}
