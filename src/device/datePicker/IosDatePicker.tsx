import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Sheet } from '../../components/ui';
import type { DatePickerProps } from '../../services/device';
import { colors } from '../../theme';

/** The iOS picker has no 24-hour option and takes its clock format from the locale. */
const LOCALE_WITH_24_HOUR_CLOCK = 'en-GB';

/** The iOS picker is a view without buttons, so a sheet holds it and confirms the selection. */
export function IosDatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, minimumDate, timezone, onConfirm, onDismiss } = props;
  const [selectedValue, setSelectedValue] = useState(value);
  // The picker shows `minimumDate` in place of an earlier value without reporting a change.
  const shownValue = minimumDate && selectedValue < minimumDate ? minimumDate : selectedValue;

  return (
    <Sheet
      isVisible
      title={mode === 'date' ? 'Choose a date' : 'Choose a time'}
      onClose={onDismiss}
      footer={<Button label="Done" onPress={() => onConfirm(shownValue)} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={shownValue}
        minimumDate={minimumDate}
        timeZoneName={timezone}
        locale={LOCALE_WITH_24_HOUR_CLOCK}
        accentColor={colors.accent}
        onValueChange={(_event, nextValue) => setSelectedValue(nextValue)}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
