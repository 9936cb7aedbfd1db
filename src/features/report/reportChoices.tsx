import { Icon, type IconName, SeverityIcon } from '../../components/ui';
import { INCIDENT_TYPE_LABELS, SEVERITY_LABELS } from '../../helpers/labels';
import type { IncidentType, Severity } from '../../services/api/types';
import { colors } from '../../theme';
import type { Choice } from './ChoiceGrid';

const SEVERITIES: Severity[] = [1, 2, 3];

const TYPE_ICONS: [IncidentType, IconName][] = [
  ['crash', 'car-sport'],
  ['medical', 'medkit'],
  ['blockage', 'remove-circle'],
  ['debris', 'layers'],
  ['spectator', 'people'],
  ['other', 'ellipsis-horizontal'],
];

export const SEVERITY_CHOICES: Choice<Severity>[] = SEVERITIES.map((severity) => ({
  value: severity,
  label: SEVERITY_LABELS[severity],
  icon: <SeverityIcon severity={severity} size={40} />,
  selectedColor: severity === 3 ? colors.dangerTint : colors.warningTint,
}));

export const TYPE_CHOICES: Choice<IncidentType>[] = TYPE_ICONS.map(([type, iconName]) => ({
  value: type,
  label: INCIDENT_TYPE_LABELS[type],
  icon: <Icon name={iconName} size={22} />,
  selectedColor: colors.accentTint,
}));
