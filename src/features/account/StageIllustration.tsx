import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { colors, fonts } from '../../theme';

const ROAD_PATH =
  'M34 250C44 236 62 230 56 216S22 198 30 184S66 164 88 168S126 170 136 154S140 122 166 118' +
  'S232 126 250 110S214 84 178 80S70 84 58 62S92 32 124 36S164 38 182 24S232 14 258 20';

/** A stage with a car that approaches an incident. It scales to its parent. */
export function StageIllustration(): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 280 260"
      preserveAspectRatio="xMaxYMid meet"
    >
      <Path
        d={ROAD_PATH}
        fill="none"
        stroke={colors.onPanel.accent}
        strokeOpacity={0.35}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <G transform="translate(135 155) rotate(32)">
        <Circle r={32} fill={colors.accent} fillOpacity={0.22} />
        <Circle r={18} fill={colors.accent} stroke={colors.card} strokeWidth={3} />
        <Path d="M0 -10L7.5 8L0 4L-7.5 8Z" fill={colors.card} />
      </G>
      <G transform="translate(250 107)">
        <Rect
          x={-13}
          y={-13}
          width={26}
          height={26}
          rx={4}
          transform="rotate(45)"
          fill={colors.severity[2]}
          stroke={colors.card}
          strokeWidth={2.5}
        />
        <SvgText
          y={5.5}
          textAnchor="middle"
          fontFamily={fonts.semibold}
          fontSize={16}
          fill={colors.text}
        >
          2
        </SvgText>
      </G>
    </Svg>
  );
}
