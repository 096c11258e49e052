import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

/** One arrow of the mark, with its tip at the origin. */
export const ARROW_PATH = 'M0 0 16 35 0 27-16 35Z';

/** Three arrows in formation, for a dark or primary background. */
export function BrandMark({ size }: { size: number }): ReactElement {
  const { accent, onPrimary } = useTheme().colors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="4 2 92 92">
      <G strokeWidth={5} strokeLinejoin="round" fill={onPrimary} stroke={onPrimary}>
        <Path d={ARROW_PATH} transform="translate(50 12) scale(1.15)" fill={accent} stroke={accent} />
        <Path d={ARROW_PATH} transform="translate(24 52) scale(.9)" />
        <Path d={ARROW_PATH} transform="translate(76 52) scale(.9)" />
      </G>
    </Svg>
  );
}
