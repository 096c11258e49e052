import { getElementAt } from '@/domain/array';
import { STOP_RADIUS_M } from '@/domain/guidance/limits';
import { getNextManeuverIndex } from '@/domain/guidance/maneuvers';
import type { RouteIndex } from '@/domain/guidance/routeIndex';
import { countRemainingStops, findUnfinishedRide, hasBoarded } from '@/domain/guidance/transitRide';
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
  /** With `unit`, when the manoeuvre is due: "120 m", "3 stops", "9:45 departure". */
  value: string;
  unit: string;
  title: string;
  /** The vehicle to take, or that the user is on. */
  transitDetail: string | null;
  accessibilityLabel: string;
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

function formatRemainingStops(ride: TransitLeg, segmentIndex: number): Pick<ManeuverText, 'value' | 'unit'> {
  const count = countRemainingStops(ride, segmentIndex);
  return { value: String(count), unit: i18n.t('guidance:transit.stopUnit', { count }) };
}

export function getNextManeuverText(
  index: RouteIndex,
  progress: TripProgress,
  units: UnitSystem,
): ManeuverText {
  const { route, stepOffsetsM } = index;
  const maneuverIndex = getNextManeuverIndex(index, progress);
  const step = getElementAt(route.steps, maneuverIndex);
  const { type, instruction } = step.maneuver;
  const title = formatManeuverTitle(step, route);
  const ride = findUnfinishedRide(route, progress.segmentIndex);
  const transitDetail = ride && formatRideDetail(ride, hasBoarded(index, ride, progress.progressM));

  const isAtStop = getElementAt(stepOffsetsM, maneuverIndex) - progress.progressM <= STOP_RADIUS_M;
  if (ride && type === 'board' && isAtStop) {
    const time = formatClockTime(ride.departureAt);
    const accessibilityLabel = i18n.t('guidance:transit.departureLabel', { time, instruction });
    return {
      value: time,
      unit: i18n.t('guidance:transit.departureUnit'),
      title,
      transitDetail,
      accessibilityLabel,
    };
  }

  const { value, unit } =
    ride && type === 'alight'
      ? formatRemainingStops(ride, progress.segmentIndex)
      : formatDistanceParts(progress.maneuverDistanceM, units);
  const accessibilityLabel = i18n.t('guidance:banner.label', { value, unit, instruction });
  return { value, unit, title, transitDetail, accessibilityLabel };
}
