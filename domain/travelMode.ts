import { z } from 'zod';

export const TRAVEL_MODES = ['drive', 'moto', 'transit', 'cycle', 'walk'] as const;
export const travelModeSchema = z.enum(TRAVEL_MODES);
export type TravelMode = z.infer<typeof travelModeSchema>;
