export const GUIDANCE_ERROR_CODES = ['guidance/LOCATION_DENIED', 'guidance/LOCATION_UNAVAILABLE'] as const;
