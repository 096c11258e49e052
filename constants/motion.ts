/** Every spring states its mass, because Reanimated's default of 4 oscillates for seconds. */
interface Spring {
  mass: number;
  stiffness: number;
  damping: number;
}

export interface SpringSet {
  press: Spring;
  move: Spring;
}

export const glassSprings: SpringSet = {
  press: { mass: 1, stiffness: 400, damping: 15 },
  move: { mass: 0.9, stiffness: 200, damping: 16 },
};

export const materialSprings: SpringSet = {
  press: { mass: 1, stiffness: 800, damping: 34 },
  move: { mass: 1, stiffness: 380, damping: 31 },
};

export const pressedScales = { control: 0.96, card: 0.98, row: 1 } as const;

export const FADE_DURATION_MS = 160;
