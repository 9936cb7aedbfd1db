import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '../../components/ui';
import { formatHazardDetails, formatHazardTitle } from '../../helpers/hazardText';
import type { HazardAhead } from '../../helpers/proximity';
import { useHazardsAhead } from '../../hooks/tracking/useHazardsAhead';

type Props = { style?: StyleProp<ViewStyle> };

/** Counts down to the nearest hazard ahead. It has no action, so a stray tap changes nothing. */
export function HazardBanner({ style }: Props): ReactElement | null {
  const texts = useHazardsAhead(getHazardBannerTexts);
  return texts && <Banner tone="critical" isFloating style={style} {...texts} />;
}

/** The second line names the most severe of the further hazards, so a nearer one never hides it. */
function getHazardBannerTexts([nearest, ...others]: HazardAhead[]): {
  title: string;
  message: string;
} | null {
  if (!nearest) return null;
  const title = formatHazardTitle(nearest);
  const details = formatHazardDetails(nearest.incident);
  const [next, ...rest] = others.sort(
    (first, second) => second.incident.severity - first.incident.severity,
  );
  if (!next) return { title, message: details };

  const restText = rest.length > 0 ? `, and ${rest.length} more` : '';
  return { title, message: `${details}\nThen: ${formatHazardTitle(next)}${restText}` };
}
