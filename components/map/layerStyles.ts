import type { CircleLayerStyle, LineLayerStyle, SymbolLayerStyle } from '@rnmapbox/maps';

import { mapColors } from '@/constants/mapColors';
import type { Theme } from '@/constants/theme';

export const ROUND_LINE_STYLE: LineLayerStyle = { lineCap: 'round', lineJoin: 'round' };

/** By default the map hides a symbol that overlaps another. */
export const OVERLAP_STYLE: SymbolLayerStyle = { iconAllowOverlap: true, textAllowOverlap: true };

/** In ems; longer than any label, which therefore stays on one line. */
const LABEL_MAX_WIDTH = 60;

/** Returns a line width that is `width` at street level, and thinner in an overview. */
export function scaleWidthByZoom(width: number): LineLayerStyle['lineWidth'] {
  return ['interpolate', ['linear'], ['zoom'], 10, width * 0.7, 15, width, 18, width * 1.6];
}

export function createDiscStyle(
  circleRadius: CircleLayerStyle['circleRadius'],
  circleColor: CircleLayerStyle['circleColor'],
): CircleLayerStyle {
  return {
    circleRadius,
    circleColor,
    circleStrokeWidth: 2.5,
    circleStrokeColor: mapColors.markerOutline,
    circlePitchScale: 'viewport',
  };
}

export function createShadowStyle(circleRadius: CircleLayerStyle['circleRadius']): CircleLayerStyle {
  return {
    circleRadius,
    circleColor: mapColors.markerShadow,
    circleBlur: 0.6,
    circleTranslate: [0, 2],
    circleTranslateAnchor: 'viewport',
    circlePitchScale: 'viewport',
  };
}

/** Draws a feature's `label` in a capsule, unless its text would overlap a symbol of a higher layer or its own. */
export function createLabelStyle({ colors, isDark }: Theme, textSize: number): SymbolLayerStyle {
  return {
    textField: ['get', 'label'],
    textSize,
    textColor: colors.onSurface,
    textMaxWidth: LABEL_MAX_WIDTH,
    iconImage: isDark ? 'labelDark' : 'labelLight',
    iconTextFit: 'width',
    // The image includes its shadow, so only the text is tested for overlap.
    iconAllowOverlap: true,
  };
}
