// The only source of colours, type and dimensions. It has no React import, so the bubble and
// keyboard view models use it too. Contrast is enforced by test/design/tokens.test.js.

export const COLOR_SCHEMES = {
  light: {
    background: '#F7F5F0',
    surface: '#FFFFFF',
    surfaceVariant: '#ECE9E1',
    textPrimary: '#14211F',
    textSecondary: '#4D5A57',
    divider: '#DDD9CE',
    outline: '#75807D',
    primary: '#0A6B62',
    onPrimary: '#FFFFFF',
    primaryContainer: '#DAEFEB',
    error: '#B3261E',
    onError: '#FFFFFF',
    errorContainer: '#FBE5E2',
    inverseSurface: '#14211F',
    onInverseSurface: '#F7F5F0',
    inversePrimary: '#6FD6C7',
    scrim: 'rgba(16, 22, 21, 0.5)',
  },
  dark: {
    background: '#101615',
    surface: '#1A2221',
    surfaceVariant: '#26302E',
    textPrimary: '#EEF1EE',
    textSecondary: '#AAB6B2',
    divider: '#2F3A38',
    outline: '#7F8C89',
    primary: '#6FD6C7',
    onPrimary: '#04211D',
    primaryContainer: '#173B36',
    error: '#FFA198',
    onError: '#2E0A06',
    errorContainer: '#3E1C19',
    inverseSurface: '#EEF1EE',
    onInverseSurface: '#14211F',
    inversePrimary: '#0A6B62',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
  highContrast: {
    background: '#000000',
    surface: '#000000',
    surfaceVariant: '#1C1C1C',
    textPrimary: '#FFFFFF',
    textSecondary: '#F0F0F0',
    divider: '#FFFFFF',
    outline: '#FFFFFF',
    primary: '#5CFFE4',
    onPrimary: '#000000',
    primaryContainer: '#00302A',
    error: '#FFB8B0',
    onError: '#000000',
    errorContainer: '#3A0500',
    inverseSurface: '#FFFFFF',
    onInverseSurface: '#000000',
    inversePrimary: '#004A42',
    scrim: 'rgba(0, 0, 0, 0.85)',
  },
};

/** Colour token names by control variant. */
export const BUTTON_COLORS = {
  primary: { fillColor: 'primary', contentColor: 'onPrimary' },
  secondary: { fillColor: 'surfaceVariant', contentColor: 'textPrimary' },
  accent: { fillColor: 'primaryContainer', contentColor: 'primary' },
  surface: { fillColor: 'surface', contentColor: 'textPrimary' },
  danger: { fillColor: 'error', contentColor: 'onError' },
  text: { contentColor: 'primary' },
  plain: { contentColor: 'textPrimary' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { control: 14, card: 18, sheet: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 640;
export const OPACITY = { pressed: 0.65, disabled: 0.4 };

export const FONT_FAMILIES = {
  regular: 'Nunito_400Regular',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 24, lineHeight: 30 },
  subtitle: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 20, lineHeight: 26 },
  result: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 31 },
  input: { fontFamily: FONT_FAMILIES.regular, fontSize: 21, lineHeight: 28 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 19 },
  secondaryBold: { fontFamily: FONT_FAMILIES.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
};

const MAX_SCALED_FONT_SIZE = 36;

/** Body text can double, and larger type grows less, as in the nonlinear scaling of Android 14. */
export const getMaxFontScale = (fontSize) => Math.max(1, MAX_SCALED_FONT_SIZE / fontSize);
