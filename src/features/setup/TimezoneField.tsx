import { type ReactElement, useState } from 'react';

import { Sheet } from '../../components/ui';
import { PickerField } from './PickerField';
import { formatTimezone } from './timezones';
import { TimezoneSearch } from './TimezoneSearch';

type Props = { value: string; error?: string; onChange: (timezone: string) => void };

export function TimezoneField({ value, error, onChange }: Props): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectTimezone(timezone: string): void {
    setIsSheetVisible(false);
    onChange(timezone);
  }

  return (
    <>
      <PickerField
        label="Timezone"
        icon="globe-outline"
        value={formatTimezone(value)}
        hint="Every crew sees times in this timezone."
        error={error}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title="Timezone"
        isScrollable={false}
        onClose={() => setIsSheetVisible(false)}
      >
        <TimezoneSearch selectedTimezone={value} onSelect={selectTimezone} />
      </Sheet>
    </>
  );
}
