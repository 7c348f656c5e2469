import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import {Platform} from 'react-native';
import {DefaultTheme as PaperTheme} from 'react-native-paper';

export const SCREEN_PADDING = 16;
export const GAP = 12;
export const MIN_TOUCH_SIZE = 44;
export const RADIUS = {
  card: 18,
  button: 16,
  field: 14,
  chip: 10,
  sheet: 30,
  pill: 999,
};
// At a larger scale a pinned footer fills the screen, and the one-line label of
// a Paper button is truncated.
export const MAX_FONT_SCALE = {text: 2, button: 1.4};
export const BRAND_GRADIENT = ['#F58340', '#D9500B'];

export const FONTS = {
  display: {fontSize: 28, lineHeight: 36, fontWeight: '700'},
  heading: {fontSize: 20, lineHeight: 28, fontWeight: '700'},
  header: {fontSize: 17, fontWeight: '700'},
  title: {fontSize: 16, lineHeight: 23, fontWeight: '700'},
  value: {fontSize: 16, lineHeight: 23},
  // A line height misplaces the text of an iOS input.
  input: {fontSize: 16},
  body: {fontSize: 15, lineHeight: 22},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  labelBold: {fontSize: 14, lineHeight: 20, fontWeight: '700'},
  caption: {fontSize: 13, lineHeight: 19},
  footnote: {fontSize: 12, lineHeight: 19},
  code: {
    fontSize: 13,
    lineHeight: 19,
    fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'}),
  },
};

// Each token is [light, dark].
const COLORS = {
  background: ['#F7F5F2', '#141210'],
  surface: ['#FFFFFF', '#211E1B'],
  surfaceVariant: ['#F1EDE8', '#2C2824'],
  surfaceTrack: ['#ECE7E1', '#332E2A'],
  surfaceSelected: ['#FFFFFF', '#4A443E'],
  onSurface: ['#1F1A17', '#F3EFEA'],
  onSurfaceVariant: ['#6E665F', '#A9A19A'],
  surfaceDisabled: ['#EAE5DF', '#2C2824'],
  onSurfaceDisabled: ['#958D85', '#7D756E'],
  outline: ['#D5CEC6', '#4A443E'],
  outlineVariant: ['#EAE5DF', '#332E2A'],
  inverseSurface: ['#2C2824', '#F1EDE8'],
  inverseOnSurface: ['#F3EFEA', '#1F1A17'],
  primary: ['#C9480A', '#FF9A57'],
  onPrimary: ['#FFFFFF', '#2A1203'],
  primaryContainer: ['#FFEDE1', '#43240F'],
  onPrimaryContainer: ['#A83A05', '#FFB98A'],
  brand: [BRAND_GRADIENT[0], BRAND_GRADIENT[0]],
  onBrand: ['#FFFFFF', '#FFFFFF'],
  success: ['#1B7A43', '#6FD79A'],
  successContainer: ['#E5F5EB', '#16301F'],
  error: ['#C62828', '#FF8A80'],
  onError: ['#FFFFFF', '#3D0906'],
  errorContainer: ['#FDECEA', '#3D1917'],
  warning: ['#8A5A00', '#F2C464'],
  warningContainer: ['#FFF4DB', '#352A10'],
  blue: ['#2563EB', '#7FA8FA'],
  slate: ['#64748B', '#A6B2C4'],
  teal: ['#0D9488', '#62C9BE'],
  violet: ['#7C3AED', '#B694F8'],
  green: ['#16A34A', '#6BD190'],
  sky: ['#0284C7', '#66BDEB'],
  pink: ['#DB2777', '#F288B6'],
  lime: ['#4D9A0F', '#9AD067'],
  indigo: ['#4F46E5', '#A09BF5'],
};

// The other tokens of Paper's components, and the token that each one equals.
const COLOR_ALIASES = {
  onBackground: 'onSurface',
  secondary: 'onSurfaceVariant',
  onSecondary: 'surface',
  secondaryContainer: 'surfaceVariant',
  onSecondaryContainer: 'onSurface',
  tertiary: 'primary',
  onTertiary: 'onPrimary',
  tertiaryContainer: 'primaryContainer',
  onTertiaryContainer: 'onPrimaryContainer',
  onErrorContainer: 'error',
  inversePrimary: 'primaryContainer',
};

/** Foreground and background tokens of chips, notices and status icons. */
export const TONES = {
  neutral: {color: 'onSurfaceVariant', background: 'surfaceVariant'},
  primary: {color: 'onPrimaryContainer', background: 'primaryContainer'},
  success: {color: 'success', background: 'successContainer'},
  warning: {color: 'warning', background: 'warningContainer'},
  error: {color: 'error', background: 'errorContainer'},
};

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value)]),
  );
}

// Both themes extend Paper's default one. Its Babel plugin cannot rewrite an
// import of MD3LightTheme or MD3DarkTheme, which would bundle all of Paper.
function createTheme(navigationTheme) {
  const isDark = navigationTheme.dark;
  const colors = mapValues(COLORS, ([light, dark]) => (isDark ? dark : light));
  return {
    ...PaperTheme,
    dark: isDark,
    colors: {
      ...PaperTheme.colors,
      ...colors,
      ...mapValues(COLOR_ALIASES, token => colors[token]),
      elevation: {
        ...mapValues(PaperTheme.colors.elevation, () => colors.surface),
        level0: 'transparent',
      },
    },
    fonts: {...PaperTheme.fonts, ...FONTS},
    navigation: {
      ...navigationTheme,
      colors: {
        ...navigationTheme.colors,
        primary: colors.primary,
        background: colors.background,
        card: colors.background,
        text: colors.onSurface,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(DefaultTheme);
export const DARK_THEME = createTheme(DarkTheme);
