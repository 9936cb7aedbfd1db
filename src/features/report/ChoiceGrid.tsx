import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section, Text, Touchable } from '../../components/ui';
import { colors, radius, spacing, touchTarget } from '../../theme';

export type Choice<Value> = { value: Value; label: string; icon: ReactNode; selectedColor: string };

type Props<Value> = {
  title: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

function ChoiceTiles<Value>({ title, choices, value, onChange }: Props<Value>): ReactElement {
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {choices.map((choice) => (
          <Touchable
            key={choice.label}
            role="radio"
            aria-label={choice.label}
            aria-checked={choice.value === value}
            onPress={() => onChange(choice.value)}
            style={[
              styles.tile,
              choice.value === value && [
                styles.selected,
                { backgroundColor: choice.selectedColor },
              ],
            ]}
          >
            {choice.icon}
            <Text variant="label" isBold numberOfLines={1} adjustsFontSizeToFit>
              {choice.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

/** A radio group of large tiles, three to a row. Memoised, so that typing and Send skip it. */
export const ChoiceGrid = memo(ChoiceTiles) as typeof ChoiceTiles;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: touchTarget.gloved,
    paddingVertical: 11,
    paddingHorizontal: 1,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // The smaller padding offsets the thicker border, so that selecting a tile moves nothing.
  selected: {
    borderWidth: 2,
    borderColor: colors.panel,
    paddingVertical: 10,
    paddingHorizontal: 0,
  },
});
