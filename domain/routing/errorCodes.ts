export const ROUTING_ERROR_CODES = [
  'routing/NO_ROUTE',
  'routing/NO_SEGMENT',
  'routing/NO_CONNECTION',
  'routing/DISTANCE_EXCEEDED',
  'routing/INVALID_REQUEST',
  'routing/UNAUTHORIZED',
  'routing/RATE_LIMITED',
  'routing/UNAVAILABLE',
] as const;
