import { use } from 'react';
import { useWindowDimensions } from 'react-native';

import { SystemUiContext } from '@/contexts/SystemUiContext';

import { MaxFontScaleContext } from './CompactTextScope';

/** The factor by which body text is enlarged here, for a length that must grow with it. */
export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(use(SystemUiContext).fontScale ?? fontScale, use(MaxFontScaleContext));
}
