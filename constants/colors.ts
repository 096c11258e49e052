/** Colours that are the same in every theme. */
const fixedColors = {
  onPrimary: '#FFFFFF',
  onPrimaryVariant: '#E0F4F0',
  /** The team leader and the Join button. */
  accent: '#FFB020',
  onAccent: '#2B1D00',
  /** A fill under `onPrimary` content: unread counts, the destination, the recording dot. */
  alert: '#C62F35',
  /** Content over a photo, a video or `mediaScrim`. */
  onMedia: '#FFFFFF',
  mediaScrim: 'rgba(0, 0, 0, 0.6)',
  mediaBackground: '#000000',
  /** The darkest green of the sign-in illustration. */
  illustrationShade: '#06302B',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  background: '#F3F5F5',
  surface: '#FFFFFF',
  surfaceVariant: '#F0F3F3',
  /** Laid over the blur of a floating control. */
  surfaceTranslucent: 'rgba(255, 255, 255, 0.86)',
  onSurface: '#12191B',
  onSurfaceVariant: '#5A666A',
  inverseSurface: '#1B2224',
  onInverseSurface: '#EDF1F1',
  inversePrimary: '#5FD4C0',
  outline: '#8A9599',
  outlineVariant: '#E3E8E8',
  /** A fill under `onPrimary` content. Text and icons use `primaryForeground`. */
  primary: '#0B6158',
  primaryForeground: '#0B6158',
  primaryContainer: '#E6F2F0',
  success: '#17753F',
  successContainer: '#E1F0E7',
  warning: '#965A00',
  warningContainer: '#FAF0DC',
  error: '#C62F35',
  errorContainer: '#FBEBEB',
  scrim: 'rgba(10, 16, 17, 0.4)',
  /** The overlay of a pressed row, and the ripple. */
  stateLayer: 'rgba(18, 25, 27, 0.08)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const materialLightColors: Colors = {
  ...lightColors,
  background: '#ECF2F1',
  surface: '#FBFDFC',
  surfaceVariant: '#E2EBE9',
  onSurfaceVariant: '#566266',
  outlineVariant: '#D4DFDD',
  primaryContainer: '#C4E7E0',
};

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0E1314',
  surface: '#1B2224',
  surfaceVariant: '#262E31',
  surfaceTranslucent: 'rgba(34, 42, 45, 0.88)',
  onSurface: '#EDF1F1',
  onSurfaceVariant: '#A3AFB2',
  inverseSurface: '#EDF1F1',
  onInverseSurface: '#12191B',
  inversePrimary: '#0B6158',
  outline: '#707C80',
  outlineVariant: '#2E373A',
  primary: '#12796D',
  primaryForeground: '#5FD4C0',
  primaryContainer: '#1C3F3B',
  success: '#62D28F',
  successContainer: '#223A30',
  warning: '#FFC15A',
  warningContainer: '#3B3626',
  error: '#FF8A8E',
  errorContainer: '#3E2E31',
  scrim: 'rgba(0, 0, 0, 0.6)',
  stateLayer: 'rgba(237, 241, 241, 0.1)',
};

const AVATAR_COLORS = ['#7C4DCC', '#B4541A', '#1F6FA8', '#B03A6E', '#5B6B17', '#4B55C4'] as const;

/** Returns the colour of a user's or group's avatar, marker and shared route. It is the same on every phone. */
export function getIdentityColor(id: string): string {
  const hash = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[hash % AVATAR_COLORS.length] ?? AVATAR_COLORS[0];
}
