import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

export const RADAR_RANGE_M = 1000;
export const RADAR_DISTANCE_STEP_M = 100;
export const RADAR_CELL_SIZE_M = 50;
export const RADAR_DURATION_MS = 5 * MINUTE_MS;

export const RADAR_SCAN_INTERVAL_MS = 3 * SECOND_MS;
/** A user whose app was killed or lost its connection disappears this long after their last scan. */
export const RADAR_PRESENCE_TIMEOUT_MS = 15 * SECOND_MS;

export const GROUP_INVITE_LIFETIME_MS = DAY_MS;
