import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '../../theme';
import { HALO_SIZE } from './markers';

type Props = { heading: number | null };

export const USER_MARKER_LABEL = 'Your position';

/** An arrow that points along `heading`, or a plain dot while the heading is unknown. */
export const UserMarker = memo(function UserMarker({ heading }: Props): ReactElement {
  return (
    <Svg {...HALO_SIZE} viewBox="-40 -40 80 80">
      <Circle r={32} fill={colors.accent} fillOpacity={0.16} />
      <Circle
        r={heading === null ? 10 : 17}
        fill={colors.accent}
        stroke={colors.card}
        strokeWidth={3}
      />
      {heading !== null && (
        <Path
          testID="heading-arrow"
          d="M0 -10L7.5 8L0 4L-7.5 8Z"
          fill={colors.card}
          transform={`rotate(${heading})`}
        />
      )}
    </Svg>
  );
});
