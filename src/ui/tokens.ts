export const palette = {
  white: '#ffffff',
  slate50: '#f8fafc',
  slate100: '#f1f5f9',
  slate200: '#e2e8f0',
  slate300: '#cbd5e1',
  slate400: '#94a3b8',
  slate500: '#64748b',
  slate700: '#334155',
  slate800: '#1e293b',
  slate900: '#0f172a',
  slate950: '#020617',
  blue50: '#eff6ff',
  blue100: '#dbeafe',
  blue400: '#60a5fa',
  blue500: '#3b82f6',
  blue600: '#2563eb',
  blue700: '#1d4ed8',
  blue800: '#1e40af',
  blue900: '#1e3a8a',
  blue950: '#172554',
  red200: '#fecaca',
  red600: '#dc2626',
  red700: '#b91c1c',
  headerFill: 'rgba(255, 255, 255, 0.12)',
  headerBorder: 'rgba(255, 255, 255, 0.16)',
  lightBackdrop: 'rgba(2, 6, 23, 0.55)',
  darkBackdrop: 'rgba(0, 0, 0, 0.72)',
} as const;

export type Tone =
  'success' | 'warning' | 'danger' | 'active' | 'planned' | 'neutral';

/** `text` has a contrast of at least 4.5:1 on `fill` and on a card. */
export type ToneColors = { strip: string; fill: string; text: string };

export const lightTones: Record<Tone, ToneColors> = {
  success: { strip: '#10b981', fill: '#d1fae5', text: '#047857' },
  warning: { strip: '#f59e0b', fill: '#fef3c7', text: '#92400e' },
  danger: { strip: '#ef4444', fill: '#fee2e2', text: '#b91c1c' },
  active: { strip: '#2563eb', fill: '#dbeafe', text: '#1d4ed8' },
  planned: { strip: '#8b5cf6', fill: '#ede9fe', text: '#6d28d9' },
  neutral: { strip: '#cbd5e1', fill: '#f1f5f9', text: '#334155' },
};

export const darkTones: Record<Tone, ToneColors> = {
  success: { strip: '#10b981', fill: '#063a2e', text: '#6ee7b7' },
  warning: { strip: '#f59e0b', fill: '#422a0a', text: '#fcd34d' },
  danger: { strip: '#ef4444', fill: '#47141a', text: '#fca5a5' },
  active: { strip: '#3b82f6', fill: '#172c5e', text: '#93c5fd' },
  planned: { strip: '#8b5cf6', fill: '#2e1f63', text: '#c4b5fd' },
  neutral: { strip: '#475569', fill: '#1e293b', text: '#cbd5e1' },
};

export const gradientStops = {
  listHeader: [palette.slate950, palette.blue900],
  detailHeader: [palette.blue500, palette.blue600, palette.blue800],
  button: [palette.blue600, palette.blue700],
  blueTile: [palette.blue500, palette.blue700],
  skyTile: ['#0ea5e9', '#0369a1'],
  indigoTile: ['#6366f1', '#3730a3'],
  navyTile: [palette.blue600, palette.blue950],
  tealTile: ['#0891b2', '#155e75'],
  slateTile: [palette.slate500, palette.slate800],
  greenTile: ['#10b981', '#047857'],
  amberTile: ['#f59e0b', '#b45309'],
  violetTile: ['#a855f7', '#6d28d9'],
  roseTile: ['#f43f5e', '#9f1239'],
} satisfies Record<string, string[]>;

export const cornerRadii = {
  cell: 10,
  field: 12,
  button: 14,
  card: 16,
  header: 24,
  sheet: 24,
  pill: 999,
} as const;

export const spacingScale = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
} as const;

export const MIN_TOUCH_TARGET = 44;

/** The limit of the phone's text size setting that the layouts follow. */
export const MAX_FONT_SCALE = 1.6;

/** Replaces `MAX_FONT_SCALE` for text of 22 points and more, which is already large. */
export const MAX_HEADING_FONT_SCALE = 1.2;

export const elevations = {
  card: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.06)' },
  raised: { boxShadow: '0 8px 24px rgba(15, 23, 42, 0.14)' },
  button: { boxShadow: '0 4px 10px rgba(37, 99, 235, 0.28)' },
} as const;

/** Each family is both the font's file name and its PostScript name. */
export const fontFamilies = {
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;
