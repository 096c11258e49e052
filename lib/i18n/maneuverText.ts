import { getElementAt } from '@/domain/array';
import { getNextManeuverIndex } from '@/domain/guidance/maneuvers';
import type { RouteIndex } from '@/domain/guidance/routeIndex';
import { countRemainingStops, findRide, getRides, hasBoarded } from '@/domain/guidance/transitRide';
import type { TripProgress } from '@/domain/guidance/tripProgress';
import type { Route } from '@/domain/routing/route';
import type { RouteStep } from '@/domain/routing/routeStep';
import { MIN_NOTABLE_DELAY_S } from '@/domain/routing/traffic';
import type { TransitLeg } from '@/domain/routing/transitLeg';
import type { UnitSystem } from '@/domain/settings';
import { i18n } from '@/locales';

import { formatVehicle } from './announcements';
import { formatClockTime } from './dates';
import { formatDistanceParts, formatDuration } from './measurements';

interface ManeuverText {
  /** With `unit`, how far away the manoeuvre is: "120 m", "3 stops". */
  value: string;
  unit: string;
  title: string;
  /** The vehicle to take, or that the user is on. */
  transitDetail: string | null;
}

/** "Harbour Road", "2nd exit · Harbour Road", "Get off at Market Square". */
export function formatManeuverTitle({ maneuver, roadName }: RouteStep, route: Route): string {
  if (maneuver.type === 'arrive') return route.destination.name;
  if (maneuver.type === 'board' || maneuver.type === 'alight') {
    return i18n.t(`guidance:transit.${maneuver.type}`, { stop: roadName });
  }
  const exit =
    maneuver.exitNumber && i18n.t('guidance:banner.exit', { count: maneuver.exitNumber, ordinal: true });
  return [exit, roadName].filter(Boolean).join(' · ') || maneuver.instruction.replace(/\.$/, '');
}

function formatDeparture(ride: TransitLeg): string {
  const values = { vehicle: formatVehicle(ride), time: formatClockTime(ride.departureAt) };
  const { platform } = ride.from;
  return platform
    ? i18n.t('guidance:transit.departureFromPlatform', { ...values, platform })
    : i18n.t('guidance:transit.departure', values);
}

function formatRideDetail(ride: TransitLeg, isOnBoard: boolean): string {
  const detail = isOnBoard
    ? i18n.t('guidance:transit.riding', { vehicle: formatVehicle(ride) })
    : formatDeparture(ride);
  if (ride.isCancelled) return i18n.t('guidance:transit.cancelled', { detail });
  const latenessS = ride.latenessS ?? 0;
  return latenessS >= MIN_NOTABLE_DELAY_S
    ? i18n.t('guidance:transit.late', { detail, duration: formatDuration(latenessS) })
    : detail;
}

export function getNextManeuverText(
  index: RouteIndex,
  progress: TripProgress,
  units: UnitSystem,
): ManeuverText {
  const { route } = index;
  const step = getElementAt(route.steps, getNextManeuverIndex(index, progress.stepIndex));
  const title = formatManeuverTitle(step, route);

  const currentRide = step.maneuver.type === 'alight' ? findRide(route, step.startIndex - 1) : null;
  if (currentRide) {
    const count = countRemainingStops(currentRide, progress.segmentIndex);
    const transitDetail = formatRideDetail(currentRide, hasBoarded(index, currentRide, progress.progressM));
    return {
      value: String(count),
      unit: i18n.t('guidance:transit.stopUnit', { count }),
      title,
      transitDetail,
    };
  }

  const nextRide = getRides(route).find((ride) => ride.startIndex >= step.startIndex);
  const transitDetail = nextRide ? formatRideDetail(nextRide, false) : null;
  return { ...formatDistanceParts(progress.maneuverDistanceM, units), title, transitDetail };
}
