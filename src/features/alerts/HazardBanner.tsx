import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '../../components/ui';
import { formatHazardDetails, formatHazardName, formatHazardTitle } from '../../helpers/hazardText';
import type { HazardAhead } from '../../helpers/proximity';
import { useHazardsAhead } from '../../hooks/tracking/useHazardsAhead';
import { useTracker } from '../../hooks/tracking/useTracker';

type Props = { style?: StyleProp<ViewStyle> };

/** Counts down to the nearest hazard ahead. It has no action, so a stray tap changes nothing. */
export function HazardBanner({ style }: Props): ReactElement | null {
  const hasCurrentFix = useTracker(({ status }) => status === 'tracking');
  const texts = useHazardsAhead((hazards) => getHazardBannerTexts(hazards, hasCurrentFix));
  return texts && <Banner tone="critical" isFloating style={style} {...texts} />;
}

/** The second line names the most severe of the further hazards, so a nearer one never hides it. */
function getHazardBannerTexts(
  [nearest, ...others]: HazardAhead[],
  hasCurrentFix: boolean,
): {
  title: string;
  message: string;
} | null {
  if (!nearest) return null;
  // A countdown that froze when GPS was lost would overstate the distance.
  const formatTitle = (hazard: HazardAhead): string =>
    hasCurrentFix ? formatHazardTitle(hazard) : `${formatHazardName(hazard.incident)} ahead`;
  const title = formatTitle(nearest);
  const details = formatHazardDetails(nearest.incident);
  const [next, ...rest] = others.sort(
    (first, second) => second.incident.severity - first.incident.severity,
  );
  if (!next) return { title, message: details };

  const restText = rest.length > 0 ? `, and ${rest.length} more` : '';
  return { title, message: `${details}\nThen: ${formatTitle(next)}${restText}` };
}
