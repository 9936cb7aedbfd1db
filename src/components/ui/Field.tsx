import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ErrorText } from './ErrorText';
import { Text } from './Text';

export type FieldProps = {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  style?: StyleProp<ViewStyle>;
};

type Props = FieldProps & { children: ReactNode; footer?: ReactNode };

/** The label, error and hint around a control. The control carries its own accessible name. */
export function Field(props: Props): ReactElement {
  const { label, isLabelHidden, error, hint, style, children, footer } = props;

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="label" tone="secondary" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      <ErrorText message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
