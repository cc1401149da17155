/** Colors of surfaces that are dark in both themes: header, tab bar, snackbar and share card. */
export const brandColors = {
  navigationBar: '#0D1321',
  navigationSurface: '#1F2638',
  onNavigationBar: '#FFFFFF',
  navigationActive: '#F59E0B',
  navigationInactive: '#94A3B8',
  accent: '#F59E0B',
};

export const lightColors = {
  ...brandColors,
  background: '#F0F4F8',
  surface: '#FFFFFF',
  surfaceVariant: '#F8FAFC',
  outline: '#E2E8F0',
  outlineStrong: '#CBD5E1',
  onSurface: '#0F172A',
  onSurfaceVariant: '#475569',
  onSurfaceSubtle: '#5B6B82',
  primary: '#2563EB',
  primaryContainer: '#EFF6FF',
  onPrimary: '#FFFFFF',
  success: '#15803D',
  successContainer: '#DCFCE7',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  error: '#B91C1C',
  errorContainer: '#FEE2E2',
  swatchOutline: '#0F172A24',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...brandColors,
  background: '#0D1117',
  surface: '#161B27',
  surfaceVariant: '#1C2233',
  outline: '#263246',
  outlineStrong: '#2E3A52',
  onSurface: '#F1F5F9',
  onSurfaceVariant: '#B4C0D2',
  onSurfaceSubtle: '#8B9BB2',
  primary: '#60A5FA',
  primaryContainer: '#172B4A',
  onPrimary: '#0D1321',
  success: '#22C55E',
  successContainer: '#052E16',
  warning: '#FBBF24',
  warningContainer: '#2D1F00',
  error: '#F87171',
  errorContainer: '#3A1214',
  swatchOutline: '#FFFFFF2E',
};

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

/** The foreground and background of badges, notices and icon tiles. */
export const TONE_COLORS: Record<Tone, { content: ColorName; container: ColorName }> = {
  neutral: { content: 'onSurfaceVariant', container: 'outline' },
  primary: { content: 'primary', container: 'primaryContainer' },
  success: { content: 'success', container: 'successContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  error: { content: 'error', container: 'errorContainer' },
};
