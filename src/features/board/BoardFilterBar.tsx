import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FilterChip, OptionSheet, SeverityIcon, type Option } from '../../components/ui';
import {
  formatStageCode,
  formatStageTitle,
  INCIDENT_STATUS_LABELS,
  SEVERITY_LABELS,
} from '../../helpers/labels';
import type { Stage } from '../../services/api/types';
import { spacing } from '../../theme';
import type { BoardFilters } from './boardFilters';

type Props = {
  stages: Stage[];
  filters: BoardFilters;
  onChange: (filters: BoardFilters) => void;
};

const STATUS_OPTIONS: Option<BoardFilters['status']>[] = [
  { value: null, label: 'Any status' },
  { value: 'unresolved', label: 'Unresolved', description: 'Open or acknowledged' },
  ...(['open', 'acknowledged', 'resolved'] as const).map((value) => ({
    value,
    label: INCIDENT_STATUS_LABELS[value],
  })),
];

const SEVERITY_OPTIONS: Option<BoardFilters['severity']>[] = [
  { value: null, label: 'Any severity', icon: 'layers-outline' },
  ...([3, 2, 1] as const).map((value) => ({
    value,
    label: SEVERITY_LABELS[value],
    leading: <SeverityIcon severity={value} size={40} />,
  })),
];

export function BoardFilterBar({ stages, filters, onChange }: Props): ReactElement {
  const filteredStage = stages.find(({ id }) => id === filters.stageId);
  const stageOptions: Option<string | null>[] = [
    { value: null, label: 'All stages' },
    ...stages.map((stage) => ({ value: stage.id, label: formatStageTitle(stage) })),
  ];

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <Filter
        name="Stage"
        chipLabel={filteredStage && formatStageCode(filteredStage)}
        options={stageOptions}
        value={filters.stageId}
        onChange={(stageId) => onChange({ ...filters, stageId })}
      />
      <Filter
        name="Status"
        options={STATUS_OPTIONS}
        value={filters.status}
        onChange={(status) => onChange({ ...filters, status })}
      />
      <Filter
        name="Severity"
        chipLabel={filters.severity === null ? 'Severity' : undefined}
        options={SEVERITY_OPTIONS}
        value={filters.severity}
        onChange={(severity) => onChange({ ...filters, severity })}
      />
    </ScrollView>
  );
}

type FilterProps<Value> = {
  name: string;
  /** A shorter text than the selected option's label. */
  chipLabel?: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

function Filter<Value extends string | number | null>({
  name,
  chipLabel,
  options,
  value,
  onChange,
}: FilterProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? name;
  return (
    <>
      <FilterChip
        label={chipLabel ?? selectedLabel}
        aria-label={`${name} filter: ${selectedLabel}`}
        isActive={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={name}
        subtitle="New Critical incidents always show."
        options={options}
        selectedValue={value}
        onSelect={(selectedValue) => {
          setIsOpen(false);
          onChange(selectedValue);
        }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The chips scroll under the list's side padding.
  bar: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
