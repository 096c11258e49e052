import { z } from 'zod';

import { travelModeSchema } from './travelMode';

export const unitSystemSchema = z.enum(['metric', 'imperial']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

export const settingsSchema = z.object({
  units: unitSystemSchema,
  defaultMode: travelModeSchema.default('drive'),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  isVoiceEnabled: z.boolean().default(true),
  isReadAloudEnabled: z.boolean().default(true),
  avoidsMotorways: z.boolean().default(false),
  avoidsTolls: z.boolean().default(false),
  mapStyle: z.enum(['standard', 'outdoors', 'satellite']).default('standard'),
  isNightMapEnabled: z.boolean().default(true),
  hasSeenBatteryNotice: z.boolean().default(false),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Regions whose road signs are in miles. */
const IMPERIAL_REGION_CODES = ['US', 'GB', 'LR', 'MM'];

export function createDefaultSettings(regionCode: string | null): Settings {
  const isImperial = regionCode !== null && IMPERIAL_REGION_CODES.includes(regionCode);
  return settingsSchema.parse({ units: isImperial ? 'imperial' : 'metric' });
}
