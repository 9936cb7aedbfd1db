import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { OptionRow, QueryView, Text, TextField } from '../../components/ui';
import { formatShortClockTime } from '../../helpers/dates';
import { joinDetails } from '../../helpers/format';
import { useTimezones } from '../../hooks/events/useTimezones';
import { useDeviceNow } from '../../hooks/useDeviceNow';
import { spacing } from '../../theme';
import { getPhoneTimezone, searchTimezones, splitTimezone } from './timezones';

type Props = { selectedTimezone: string; onSelect: (timezone: string) => void };

export function TimezoneSearch({ selectedTimezone, onSelect }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const timezonesQuery = useTimezones();
  const nowMs = useDeviceNow();
  const phoneTimezone = getPhoneTimezone();

  function renderTimezone(timezone: string): ReactElement {
    const { city, region } = splitTimezone(timezone);
    const timeText = `${formatShortClockTime(nowMs, timezone)} now`;
    return (
      <OptionRow
        title={city}
        subtitle={joinDetails(region, timeText, timezone === phoneTimezone && 'this phone')}
        isSelected={timezone === selectedTimezone}
        onPress={() => onSelect(timezone)}
      />
    );
  }

  return (
    <QueryView query={timezonesQuery} errorTitle="Can’t load the timezones">
      {(timezones) => (
        <>
          <TextField
            label="Search timezones"
            isLabelHidden
            icon="search"
            placeholder="Search by city"
            autoCorrect={false}
            returnKeyType="search"
            value={query}
            onChangeText={setQuery}
          />
          <FlatList
            data={searchTimezones(timezones, query, [selectedTimezone, phoneTimezone])}
            keyExtractor={(timezone) => timezone}
            renderItem={({ item }) => renderTimezone(item)}
            keyboardShouldPersistTaps="handled"
            windowSize={5}
            ListEmptyComponent={
              <Text tone="secondary" isCentered style={styles.emptyText}>
                No timezone matches. Try the capital or the nearest large city.
              </Text>
            }
          />
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  emptyText: { padding: spacing.xl },
});
