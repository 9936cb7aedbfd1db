import type { TextStyle } from 'react-native';

export const colors = {
  panel: '#14203A',
  panelRaised: '#223153',
  panelTextSecondary: '#A9BBE8',
  accent: '#2456E6',
  accentTint: '#E8EEFF',
  page: '#F4F6FA',
  card: '#FFFFFF',
  field: '#EBEFF6',
  border: '#D9E0EC',
  map: '#E9EDE6',
  text: '#14203A',
  textSecondary: '#566176',
  textInverse: '#FFFFFF',
  success: '#0B7A52',
  successTint: '#E2F6EC',
  warning: '#8A5200',
  warningTint: '#FFF1D6',
  danger: '#C8231C',
  dangerTint: '#FDE9E7',
  severity: { 1: '#FFC933', 2: '#FF8A1F', 3: '#C8231C' },
  resolved: '#9AA4B5',
} as const;

export const fonts = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold' } as const;

export const typography = {
  readout: { fontFamily: fonts.semibold, fontSize: 56, lineHeight: 62, letterSpacing: -1.5 },
  title: { fontFamily: fonts.semibold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radius = { badge: 6, control: 12, sheet: 16, panel: 24, pill: 999 } as const;

/** Minimum sizes of touch targets in dp. `gloved` applies to the reporting path. */
export const touchTarget = { standard: 48, gloved: 64, report: 124 } as const;

export const TABLET_MIN_WIDTH_DP = 768;
