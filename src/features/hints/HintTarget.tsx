import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CopilotStep, useCopilot, walkthroughable } from 'react-native-copilot';

import { colors, spacing } from '../../theme';
import { HINTS, type HintName } from './hints';

const MeasuredView = walkthroughable<ViewProps>(View);

type Props = {
  name: HintName;
  /** Outlines the target during its hint, because the backdrop barely darkens the navy panel. */
  isOnPanel?: boolean;
  style?: ViewProps['style'];
  children: ReactNode;
};

/**
 * Marks what a hint points at, inside a `HintTour`. The tour's step badge takes the touches at a
 * top corner of the target even when it is empty, so no corner may lie on Report.
 */
export function HintTarget({ name, isOnPanel, style, children }: Props): ReactElement {
  const { order, text } = HINTS[name];
  const { visible, currentStep } = useCopilot();
  const isCurrent = visible && currentStep?.name === name;

  return (
    <CopilotStep name={name} order={order} text={text}>
      <MeasuredView
        collapsable={false}
        style={[isOnPanel && [styles.onPanel, isCurrent && styles.outlined], style]}
      >
        {children}
      </MeasuredView>
    </CopilotStep>
  );
}

const styles = StyleSheet.create({
  onPanel: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: spacing.sm,
  },
  outlined: { outlineStyle: 'solid', outlineWidth: 2, outlineColor: colors.onPanel.accent },
});
