import { darkColors, lightColors, materialLightColors } from '../colors';

const MIN_TEXT_CONTRAST = 4.5;
const NEUTRAL_FILLS = ['background', 'surface', 'surfaceVariant'];

const FILLS_BY_TEXT_COLOR = {
  onSurface: [...NEUTRAL_FILLS, 'primaryContainer'],
  onSurfaceVariant: NEUTRAL_FILLS,
  primaryForeground: [...NEUTRAL_FILLS, 'primaryContainer'],
  onPrimary: ['primary', 'alert'],
  onPrimaryVariant: ['primary'],
  onAccent: ['accent'],
  success: ['surface', 'successContainer'],
  warning: ['surface', 'warningContainer'],
  error: ['background', 'surface', 'errorContainer'],
  onInverseSurface: ['inverseSurface'],
  inversePrimary: ['inverseSurface'],
};

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map((hexColor) => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(Object.entries({ lightColors, materialLightColors, darkColors }))(
  'text in %s meets the WCAG contrast minimum',
  (_name, colors) => {
    const failingPairs = Object.entries(FILLS_BY_TEXT_COLOR)
      .flatMap(([text, fills]) => fills.map((fill) => ({ text, fill })))
      .filter(({ text, fill }) => getContrastRatio(colors[text], colors[fill]) < MIN_TEXT_CONTRAST);

    expect(failingPairs).toEqual([]);
  },
);
