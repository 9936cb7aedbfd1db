import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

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
        <G testID="heading-arrow" transform={`rotate(${heading})`}>
          <Path d="M0 -10L7.5 8L0 4L-7.5 8Z" fill={colors.card} />
          {/* This pointer stays visible when the pin of the user's own report covers the arrow. */}
          <Path
            d="M0 -38L9 -24Q0 -27 -9 -24Z"
            fill={colors.accent}
            stroke={colors.card}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </G>
      )}
    </Svg>
  );
});
