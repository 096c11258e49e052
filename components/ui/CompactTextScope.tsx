import { createContext, type ReactElement, type ReactNode } from 'react';

import { MAX_FONT_SCALE } from '@/constants/theme';

const COMPACT_FONT_SCALE = 1.3;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits how far the system's font scale enlarges the text inside: over the map, and in controls of a fixed size. */
export function CompactTextScope({ children }: { children: ReactNode }): ReactElement {
  return <MaxFontScaleContext value={COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
