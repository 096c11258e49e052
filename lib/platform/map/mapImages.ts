import arrow from '@/assets/map/arrow.png';
import flag from '@/assets/map/flag.png';
import labelDark from '@/assets/map/label-dark.png';
import labelLight from '@/assets/map/label-light.png';
import labelSelected from '@/assets/map/label-selected.png';

/** Pixels per point of every image. */
export const MAP_IMAGE_SCALE = 3;

/** The images that a symbol layer can name in `iconImage`. */
export const MAP_ICON_IMAGES = { arrow, flag };
export const MAP_LABEL_IMAGES = { labelLight, labelDark, labelSelected };

interface ImageStretch {
  stretchX: [number, number][];
  /** Left, top, right and bottom of the area that holds the text. */
  content: [number, number, number, number];
}

/** Describes how the 40×36 point capsule of a label widens around its text, in points times `scale`. */
export function getLabelStretch(scale: number): ImageStretch {
  return {
    stretchX: [[19 * scale, 21 * scale]],
    content: [15 * scale, 0, 25 * scale, 36 * scale],
  };
}
