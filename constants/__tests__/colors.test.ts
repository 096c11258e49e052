import { getContrastRatio } from '@/lib/utils/contrast';

import { darkColors, lightColors, materialLightColors } from '../colors';

const MIN_TEXT_CONTRAST = 4.5;
const NEUTRAL_FILLS = ['background', 'surface', 'surfaceVariant'];

const FILLS_BY_TEXT_COLOR = {
  onSurface: [...NEUTRAL_FILLS, 'primaryContainer'],
  onSurfaceVariant: [...NEUTRAL_FILLS, 'primaryContainer', 'outlineVariant'],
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

test.each(Object.entries({ lightColors, materialLightColors, darkColors }))(
  'text in %s meets the WCAG contrast minimum',
  (_name, colors) => {
    const failingPairs = Object.entries(FILLS_BY_TEXT_COLOR)
      .flatMap(([text, fills]) => fills.map((fill) => ({ text, fill })))
      .filter(({ text, fill }) => getContrastRatio(colors[text], colors[fill]) < MIN_TEXT_CONTRAST);

    expect(failingPairs).toEqual([]);
  },
);
