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
  /** Unselected toggles and radio buttons, and steps that are still to come. */
  inactive: '#8793A8',
  scrim: 'rgba(10, 16, 32, 0.55)',
  /** Lightens any dark background. */
  highlight: 'rgba(255, 255, 255, 0.16)',
  transparent: 'transparent',
  /** Variants that keep their contrast on the navy panel. */
  onPanel: { accent: '#6C93FF', success: '#3DDC97', warning: '#FFC933', danger: '#FF6B62' },
} as const;

/** Foreground and background pairs with a contrast of at least 4.5. */
export const tones = {
  neutral: { foreground: colors.textSecondary, background: colors.field },
  info: { foreground: colors.accent, background: colors.accentTint },
  success: { foreground: colors.success, background: colors.successTint },
  warning: { foreground: colors.warning, background: colors.warningTint },
  danger: { foreground: colors.danger, background: colors.dangerTint },
  critical: { foreground: colors.textInverse, background: colors.danger },
  panel: { foreground: colors.textInverse, background: colors.panelRaised },
} as const;

export type Tone = keyof typeof tones;

export const shadows = {
  floating: '0 2px 10px rgba(20, 32, 58, 0.16)',
  accent: '0 8px 24px rgba(36, 86, 230, 0.4)',
} as const;

export const fonts = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold' } as const;

export const typography = {
  readout: { fontFamily: fonts.semibold, fontSize: 56, lineHeight: 62, letterSpacing: -1.5 },
  title: { fontFamily: fonts.semibold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  subtitle: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** Limits text that does not scroll, which would otherwise push the content off the screen. */
export const PINNED_TEXT_MAX_FONT_SCALE = 1.3;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radius = { badge: 6, control: 12, sheet: 16, panel: 24, pill: 999 } as const;

/** Minimum sizes of touch targets in dp. `gloved` applies to the reporting path. */
export const touchTarget = { standard: 48, gloved: 64, report: 124 } as const;

export const TABLET_MIN_WIDTH_DP = 768;

/** Pages and sheets are centred at this width on a tablet. */
export const CONTENT_MAX_WIDTH_DP = 600;
