import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { CopilotStep, walkthroughable } from 'react-native-copilot';

import { HINTS, type HintName } from './hints';

const MeasuredView = walkthroughable<ViewProps>(View);

type Props = { name: HintName; children?: ReactNode };

/** Marks what a hint points at. It must be inside a `HintTour`. */
export function HintTarget({ name, children }: Props): ReactElement {
  const { order, text } = HINTS[name];

  return (
    <CopilotStep name={name} order={order} text={text}>
      <MeasuredView collapsable={false}>{children}</MeasuredView>
    </CopilotStep>
  );
}
