import { getRides } from '@/domain/guidance/transitRide';
import type { Route } from '@/domain/routing/route';
import { isMotorizedMode } from '@/domain/routing/routePlan';
import { MIN_NOTABLE_DELAY_S } from '@/domain/routing/traffic';
import type { TransitLeg } from '@/domain/routing/transitLeg';
import type { UnitSystem } from '@/domain/settings';
import { i18n } from '@/locales';

import { formatClockTime } from './dates';
import { formatDistance, formatDuration } from './measurements';

const SEVERE_DELAY_S = 15 * 60;

interface RouteStatus {
  label: string;
  tone: 'neutral' | 'success' | 'warning' | 'error';
}

/** "2.2 km · via Coast Road", or for public transport "9:43 – 9:59 · 3.4 km · no changes". */
export function formatRouteDetail(route: Route, units: UnitSystem): string {
  const distance = formatDistance(route.lengthM, units);
  const [firstLeg, lastLeg] = [route.legs[0], route.legs.at(-1)];
  if (firstLeg && lastLeg) {
    const rideCount = getRides(route).length;
    return i18n.t('routing:transit.times', {
      departure: formatClockTime(firstLeg.departureAt),
      arrival: formatClockTime(lastLeg.arrivalAt),
      distance,
      changes:
        rideCount > 0
          ? i18n.t('routing:transit.changes', { count: rideCount - 1 })
          : i18n.t('routing:transit.walkOnly'),
    });
  }

  const [road] = route.summary.split(', ');
  return road ? i18n.t('routing:preview.distanceVia', { distance, road }) : distance;
}

function getDelayStatus(key: 'traffic.delay' | 'transit.late', delayS: number): RouteStatus {
  const label = i18n.t(`routing:${key}`, { duration: formatDuration(delayS) });
  return { label, tone: delayS >= SEVERE_DELAY_S ? 'error' : 'warning' };
}

function getTrafficStatus({ trafficDelayS, congestionSpans }: Route): RouteStatus {
  if (trafficDelayS === null) return { label: i18n.t('routing:traffic.unknown'), tone: 'neutral' };
  if (trafficDelayS >= MIN_NOTABLE_DELAY_S) return getDelayStatus('traffic.delay', trafficDelayS);
  // The delay is relative to usual traffic, so an ordinary rush hour has queues and no delay.
  return congestionSpans.some(({ level }) => level === 'heavy' || level === 'severe')
    ? { label: i18n.t('routing:traffic.usual'), tone: 'neutral' }
    : { label: i18n.t('routing:traffic.none'), tone: 'success' };
}

function getPunctualityStatus(rides: TransitLeg[]): RouteStatus | null {
  const latenessS = Math.max(0, ...rides.map((ride) => ride.latenessS ?? 0));
  if (latenessS >= MIN_NOTABLE_DELAY_S) return getDelayStatus('transit.late', latenessS);
  const hasRealTimeData = rides.length > 0 && rides.every((ride) => ride.latenessS !== null);
  return hasRealTimeData ? { label: i18n.t('routing:transit.onTime'), tone: 'success' } : null;
}

/** Describes the traffic on a route, or the punctuality of its rides. Null if neither applies. */
export function getRouteStatus(route: Route): RouteStatus | null {
  return isMotorizedMode(route.mode) ? getTrafficStatus(route) : getPunctualityStatus(getRides(route));
}
