/** The weights of red, green and blue in relative luminance. */
const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

function getLuminance(hexColor: string): number {
  return CHANNEL_WEIGHTS.reduce((luminance, weight, index) => {
    const value = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return luminance + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

/** Returns the WCAG contrast ratio, from 1 to 21, of two `#RRGGBB` colours. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}
