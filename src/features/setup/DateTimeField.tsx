import { type ComponentProps, type ReactElement, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { formatCalendarDate, formatShortClockTime, getCalendarDate } from '../../helpers/dates';
import type { DatePickerProps } from '../../services/device';
import { PickerField } from './PickerField';

type Props = Pick<ComponentProps<typeof PickerField>, 'label' | 'style'> &
  Pick<DatePickerProps, 'mode' | 'value' | 'minimumDate' | 'timezone'> & {
    onChange: (value: Date) => void;
  };

export function DateTimeField({ label, style, onChange, ...pickerProps }: Props): ReactElement {
  const { DatePicker } = useServices().device;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { mode, value, timezone } = pickerProps;

  function confirmValue(pickedValue: Date): void {
    setIsPickerVisible(false);
    onChange(pickedValue);
  }

  return (
    <>
      <PickerField
        label={label}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        value={
          mode === 'date'
            ? formatCalendarDate(getCalendarDate(value.getTime(), timezone))
            : formatShortClockTime(value.getTime(), timezone)
        }
        onPress={() => setIsPickerVisible(true)}
        style={style}
      />
      {isPickerVisible && (
        <DatePicker
          {...pickerProps}
          onConfirm={confirmValue}
          onDismiss={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}
