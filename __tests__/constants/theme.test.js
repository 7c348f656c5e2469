import {MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
import {DARK_THEME, LIGHT_THEME, TONES} from '../../src/constants/theme';
import {parseHex} from '../../src/utils/bytes';

const MIN_TEXT_CONTRAST = 4.5;

// The backgrounds on which each text token is drawn. WCAG exempts disabled controls.
const BACKGROUNDS_BY_TEXT = {
  onSurface: ['background', 'surface', 'surfaceVariant', 'surfaceSelected'],
  onSurfaceVariant: ['background', 'surface', 'surfaceTrack'],
  inverseOnSurface: ['inverseSurface'],
  primary: ['surface'],
  onPrimary: ['primary'],
  onPrimaryContainer: ['background', 'surface'],
  success: ['background', 'surface'],
  warning: ['background', 'surface'],
  error: ['background', 'surface'],
  onError: ['error'],
};

const TOKEN_PAIRS = [
  ...Object.entries(BACKGROUNDS_BY_TEXT).flatMap(([text, backgrounds]) =>
    backgrounds.map(background => [text, background]),
  ),
  ...Object.values(TONES).map(({color, background}) => [color, background]),
];

/** Returns the WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(color) {
  const [red, green, blue] = Array.from(parseHex(color.slice(1)), byte => {
    const value = byte / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_, {colors}) => {
  test.each(TOKEN_PAIRS)(
    '%s on %s has a contrast of at least 4.5',
    (text, background) => {
      expect(
        getContrast(colors[text], colors[background]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});

test("the dark theme keeps none of Paper's light colors", () => {
  const lightTokens = Object.keys(MD3LightTheme.colors).filter(
    token =>
      DARK_THEME.colors[token] === MD3LightTheme.colors[token] &&
      MD3DarkTheme.colors[token] !== MD3LightTheme.colors[token],
  );

  expect(lightTokens).toEqual([]);
});
