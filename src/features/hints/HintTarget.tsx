import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { CopilotStep, walkthroughable } from 'react-native-copilot';

import { HINTS, type HintName } from './hints';

const MeasuredView = walkthroughable<ViewProps>(View);

type Props = { name: HintName; style?: ViewProps['style']; children: ReactNode };

/**
 * Marks what a hint points at, inside a `HintTour`. The tour's step badge takes the touches at a
 * top corner of the target even when it is empty, so no corner may lie on Report.
 */
export function HintTarget({ name, style, children }: Props): ReactElement {
  const { order, text } = HINTS[name];

  return (
    <CopilotStep name={name} order={order} text={text}>
      <MeasuredView collapsable={false} style={style}>
        {children}
      </MeasuredView>
    </CopilotStep>
  );
}
