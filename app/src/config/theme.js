export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, screen: 20 };

export const radii = { sm: 12, md: 16, lg: 20, xl: 24, sheet: 28, pill: 999 };

export const sizes = { touchTarget: 44, control: 56 };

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

/** Colours that are equal in both themes. The `onDark` ones are for text on these dark fills. */
const FIXED_COLORS = {
  brand: '#047857',
  primary: '#34d399',
  onPrimary: '#053b2c',
  summaryStart: '#047857',
  summaryEnd: '#064e3b',
  summaryGlow: 'rgba(52, 211, 153, 0.11)',
  owingStart: '#334155',
  owingEnd: '#0f172a',
  owingGlow: 'rgba(255, 255, 255, 0.06)',
  owingAmount: '#fda4af',
  ownBubble: '#047857',
  dangerFill: '#b91c1c',
  toast: '#273449',
  photoBackdrop: '#0f172a',
  onDark: '#ffffff',
  onDarkSecondary: '#ecfdf5',
  onDarkOverlay: 'rgba(255, 255, 255, 0.1)',
  qrModule: '#064e3b',
  qrBackground: '#f0fdf4',
  switchThumb: '#ffffff',
  positiveBar: '#34d399',
  negativeBar: '#f87171',
  notification: '#ef4444',
  transparent: 'transparent',
};

/** `foreground` is for text on `background`; `accent` is for charts only. */
function createTone(foreground, background, border, accent) {
  return { foreground, background, border, accent };
}

function createTheme({ colors: themeColors, tones, ...values }) {
  const colors = {
    ...FIXED_COLORS,
    ...themeColors,
    success: tones.success.foreground,
    warning: tones.warning.foreground,
    danger: tones.danger.foreground,
    dangerSoft: tones.danger.background,
    info: tones.info.foreground,
  };
  return {
    ...values,
    colors,
    tones,
    /** Resolves a key of `colors`, or a key of `tones` to that tone's foreground. */
    getColor: (colorName) => colors[colorName] ?? tones[colorName].foreground,
  };
}

const lightTheme = createTheme({
  name: 'light',
  colors: {
    background: '#dff6f0',
    surface: '#ffffff',
    surfaceMuted: '#f1f5f9',
    surfaceInput: '#f8fafc',
    border: '#e2e8f0',
    borderStrong: '#cbd5e1',
    divider: '#eef2f6',
    primaryDark: '#047857',
    primarySoft: '#d1fae5',
    primaryFaint: '#f0fdf4',
    text: '#1e293b',
    textSecondary: '#55647a',
    skeletonTint: '#a7f3d0',
    scrim: '#0f172a',
  },
  tones: {
    success: createTone('#047857', '#d1fae5', '#a7f3d0', '#34d399'),
    warning: createTone('#92400e', '#fef3c7', '#fde68a', '#f59e0b'),
    danger: createTone('#b91c1c', '#fee2e2', '#fecaca', '#f87171'),
    info: createTone('#1d4ed8', '#dbeafe', '#bfdbfe', '#3b82f6'),
    neutral: createTone('#55647a', '#f1f5f9', '#e2e8f0', '#94a3b8'),
    purple: createTone('#6d28d9', '#ede9fe', '#ddd6fe', '#8b5cf6'),
    pink: createTone('#be185d', '#fce7f3', '#fbcfe8', '#ec4899'),
    orange: createTone('#9a3412', '#ffedd5', '#fed7aa', '#fb923c'),
    teal: createTone('#155e75', '#cffafe', '#a5f3fc', '#06b6d4'),
  },
  shadows: {
    card: { boxShadow: '0 1px 3px rgba(6, 78, 59, 0.07)' },
    floating: { boxShadow: '0 6px 16px rgba(4, 120, 87, 0.28)' },
  },
  illustrationPalette: {
    outline: '#064e3b',
    paper: '#ffffff',
    green: '#047857',
    mint: '#34d399',
    paleMint: '#d1fae5',
    yellow: '#fde68a',
    coral: '#f87171',
  },
});

const darkTheme = createTheme({
  name: 'dark',
  colors: {
    background: '#0b1512',
    surface: '#16241f',
    surfaceMuted: '#24352f',
    surfaceInput: '#1b2b25',
    border: '#24352f',
    borderStrong: '#40564e',
    divider: '#24352f',
    primaryDark: '#6ee7b7',
    primarySoft: '#0f3d2e',
    primaryFaint: '#122e24',
    text: '#e8f1ee',
    textSecondary: '#9fb3ac',
    skeletonTint: '#17352b',
    scrim: '#000000',
  },
  tones: {
    success: createTone('#6ee7b7', '#0f3d2e', '#166148', '#34d399'),
    warning: createTone('#fcd34d', '#3d2f0c', '#6b5212', '#f59e0b'),
    danger: createTone('#fca5a5', '#451a1a', '#7a2b2b', '#f87171'),
    info: createTone('#93c5fd', '#172c54', '#274a8c', '#3b82f6'),
    neutral: createTone('#9fb3ac', '#24352f', '#40564e', '#94a3b8'),
    purple: createTone('#c4b5fd', '#2e2257', '#4c3a8f', '#8b5cf6'),
    pink: createTone('#f9a8d4', '#4a1733', '#7d2856', '#ec4899'),
    orange: createTone('#fdba74', '#45240f', '#773e19', '#fb923c'),
    teal: createTone('#67e8f9', '#0e3842', '#175d6e', '#06b6d4'),
  },
  shadows: {
    card: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)' },
    floating: { boxShadow: '0 6px 16px rgba(0, 0, 0, 0.5)' },
  },
  illustrationPalette: {
    outline: '#a7f3d0',
    paper: '#16241f',
    green: '#065f46',
    mint: '#059669',
    paleMint: '#0f3d2e',
    yellow: '#b7791f',
    coral: '#dc2626',
  },
});

export const THEMES = { light: lightTheme, dark: darkTheme };
