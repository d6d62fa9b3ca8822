export const colors = {
  background: '#dff6f0',
  surface: '#ffffff',
  surfaceMuted: '#f1f5f9',
  surfaceInput: '#f8fafc',
  border: '#e2e8f0',
  borderStrong: '#cbd5e1',
  divider: '#eef2f6',
  primary: '#34d399',
  onPrimary: '#053b2c',
  primaryDark: '#047857',
  primaryDarker: '#064e3b',
  primarySoft: '#d1fae5',
  primaryFaint: '#f0fdf4',
  text: '#1e293b',
  textSecondary: '#55647a',
  onDark: '#ffffff',
  onDarkSecondary: '#d1fae5',
  onDarkOverlay: 'rgba(255, 255, 255, 0.14)',
  onDarkGlow: 'rgba(52, 211, 153, 0.14)',
  success: '#047857',
  warning: '#92400e',
  danger: '#b91c1c',
  info: '#1d4ed8',
  positiveBar: '#34d399',
  negativeBar: '#f87171',
  notification: '#ef4444',
  scrim: '#0f172a',
  transparent: 'transparent',
};

/** `foreground` has a contrast of at least 4.5:1 on `background`; `accent` is for charts only. */
export const tones = {
  success: {
    foreground: colors.success,
    background: '#d1fae5',
    border: '#a7f3d0',
    accent: '#34d399',
  },
  warning: {
    foreground: colors.warning,
    background: '#fef3c7',
    border: '#fde68a',
    accent: '#f59e0b',
  },
  danger: {
    foreground: colors.danger,
    background: '#fee2e2',
    border: '#fecaca',
    accent: '#f87171',
  },
  info: { foreground: colors.info, background: '#dbeafe', border: '#bfdbfe', accent: '#3b82f6' },
  neutral: {
    foreground: colors.textSecondary,
    background: '#f1f5f9',
    border: '#e2e8f0',
    accent: '#94a3b8',
  },
  purple: { foreground: '#6d28d9', background: '#ede9fe', border: '#ddd6fe', accent: '#8b5cf6' },
  pink: { foreground: '#be185d', background: '#fce7f3', border: '#fbcfe8', accent: '#ec4899' },
  orange: { foreground: '#9a3412', background: '#ffedd5', border: '#fed7aa', accent: '#fb923c' },
  teal: { foreground: '#155e75', background: '#cffafe', border: '#a5f3fc', accent: '#06b6d4' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, screen: 20 };

export const radii = { sm: 12, md: 16, lg: 20, xl: 24, sheet: 28, pill: 999 };

export const sizes = { touchTarget: 44, control: 56 };

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(6, 78, 59, 0.07)' },
  floating: { boxShadow: '0 6px 16px rgba(4, 120, 87, 0.28)' },
};

export const textVariants = {
  display: { fontSize: 36, weight: 'bold' },
  headline: { fontSize: 26, weight: 'semibold' },
  title: { fontSize: 20, weight: 'bold' },
  heading: { fontSize: 16, weight: 'semibold' },
  body: { fontSize: 15, weight: 'regular' },
  bodyStrong: { fontSize: 15, weight: 'semibold' },
  label: { fontSize: 13, weight: 'medium' },
  labelStrong: { fontSize: 13, weight: 'semibold' },
  caption: { fontSize: 13, weight: 'regular' },
  small: { fontSize: 12, weight: 'regular' },
  smallStrong: { fontSize: 12, weight: 'semibold' },
};

/** Resolves a key of `colors`, or a key of `tones` to that tone's foreground. */
export function getColor(colorName) {
  return colors[colorName] ?? tones[colorName].foreground;
}
