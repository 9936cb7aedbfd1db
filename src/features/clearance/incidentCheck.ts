import type { IconName } from '../../components/ui';
import { formatCount } from '../../helpers/format';
import type { Incident } from '../../services/api/types';
import type { Tone } from '../../theme';

type IncidentCheck = { icon: IconName; tone: Tone; title: string; subtitle: string };

/** Describes the incidents of a stage that nothing blocks. Green needs current data. */
export function getIncidentCheck(incidents: Incident[], isConfirmed: boolean): IncidentCheck {
  const unresolved = incidents.filter(({ status }) => status !== 'resolved');
  const criticalCount = unresolved.filter(({ severity }) => severity === 3).length;
  const otherCount = unresolved.length - criticalCount;
  const subtitle =
    otherCount === 0
      ? 'Nothing else is unresolved'
      : `${formatCount(otherCount, 'other is', 'others are')} unresolved`;

  if (criticalCount > 0) {
    // A new incident can arrive before the stage update that reports the block.
    const isOverridden = !unresolved.some(({ isClearanceBlocking }) => isClearanceBlocking);
    const state = isOverridden ? 'overridden' : 'unresolved';
    const title = `${formatCount(criticalCount, 'Critical incident')} ${state}`;
    return { icon: 'warning', tone: 'warning', title, subtitle };
  }
  if (!isConfirmed) {
    const title = 'Incidents can’t be confirmed';
    return { icon: 'help-circle', tone: 'neutral', title, subtitle: 'Check by radio' };
  }
  return { icon: 'shield-checkmark', tone: 'success', title: 'No Critical incidents', subtitle };
}
