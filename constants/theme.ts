import type { TextStyle } from 'react-native';

import { type Colors, darkColors, lightColors, materialLightColors } from './colors';
import { glassSprings, materialSprings, type SpringSet } from './motion';

/** `glass` on iOS, `material` on Android. */
export type DesignLanguage = 'glass' | 'material';

export interface Theme {
  colors: Colors;
  springs: SpringSet;
  isDark: boolean;
  isMaterial: boolean;
}

export function createTheme(designLanguage: DesignLanguage, isDark: boolean): Theme {
  const isMaterial = designLanguage === 'material';
  const lightVariant = isMaterial ? materialLightColors : lightColors;
  return {
    colors: isDark ? darkColors : lightVariant,
    springs: isMaterial ? materialSprings : glassSprings,
    isDark,
    isMaterial,
  };
}

/** `lg` is the screen gutter. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  small: 8,
  field: 14,
  card: 20,
  feedCard: 24,
  banner: 28,
  sheet: 32,
  full: 999,
} as const;

export const MIN_TOUCH_TARGET = 44;

/** The minimum size of a control that is used while navigating, with gloves. */
export const NAVIGATION_TOUCH_TARGET = 52;

/** The gap between a sheet or map panel and the edges of the screen. */
export const PANEL_MARGIN = 10;

export const FLOATING_SHADOW = '0px 4px 16px rgba(10, 16, 17, 0.14), 0px 1px 2px rgba(10, 16, 17, 0.08)';

export const typography = {
  display: { fontSize: 36, lineHeight: 42, fontWeight: '800', letterSpacing: -0.8 },
  pageTitle: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.7 },
  figure: { fontSize: 26, lineHeight: 31, fontWeight: '800', letterSpacing: -0.5 },
  detailTitle: { fontSize: 26, lineHeight: 31, fontWeight: '700', letterSpacing: -0.5 },
  sheetTitle: { fontSize: 20, lineHeight: 25, fontWeight: '700', letterSpacing: -0.3 },
  headerTitle: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600', letterSpacing: -0.1 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  footnote: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  tabLabel: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;

/** As in the systems' own type ramps, text that is already large grows less. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  pageTitle: 1.3,
  figure: 1.4,
  detailTitle: 1.5,
  sheetTitle: 1.7,
};
