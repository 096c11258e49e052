import { createStore } from 'zustand/vanilla';

import { offsetCoordinate } from '@/domain/geo/spherical';
import type { RouteIndex } from '@/domain/guidance/routeIndex';
import { findRide } from '@/domain/guidance/transitRide';
import { getPointAlongLine } from '@/domain/routing/measuredLine';
import { SECOND_MS } from '@/domain/time';
import type { TravelMode } from '@/domain/travelMode';
import type { GuidanceSessionState } from '@/lib/services/guidance/GuidanceSession';

import type { SimulatedLocationProvider } from './SimulatedLocationProvider';

const SPEEDS_MPS: Record<TravelMode, number> = { drive: 12, moto: 13, transit: 9, cycle: 5, walk: 1.4 };
const DETOUR_LENGTH_M = 120;

interface MovementState {
  speedFactor: number;
  isStopped: boolean;
  /** Leaves the route at a right angle, until the app has a new route. */
  isDetouring: boolean;
}

/** Moves a simulated phone along its active route in real time, with one fix per second. */
export class MovementSimulator {
  readonly store = createStore<MovementState>(() => ({
    speedFactor: 1,
    isStopped: false,
    isDetouring: false,
  }));
  private timer: ReturnType<typeof setInterval> | undefined;
  private routeId: string | null = null;
  private progressM = 0;
  private detourM = 0;

  constructor(
    private readonly gps: SimulatedLocationProvider,
    private readonly getGuidanceState: () => GuidanceSessionState | undefined,
  ) {}

  start(): void {
    this.stop();
    this.timer = setInterval(() => void this.emitNextFix().catch(console.warn), SECOND_MS);
  }

  stop(): void {
    clearInterval(this.timer);
    this.routeId = null;
  }

  setSpeedFactor(speedFactor: number): void {
    this.store.setState({ speedFactor });
  }

  setStopped(isStopped: boolean): void {
    this.store.setState({ isStopped });
  }

  setDetouring(isDetouring: boolean): void {
    this.detourM = 0;
    this.store.setState({ isDetouring });
  }

  /** Travels `distanceM` further along the active route without waiting, or to its end by default. */
  async skipAhead(distanceM = Infinity): Promise<void> {
    const { routeIndex, progress } = this.getGuidanceState() ?? {};
    if (!routeIndex || !progress) throw new Error('skipAhead requires an active trip');
    const { line, route } = routeIndex;
    const endM = Math.min(progress.progressM + distanceM, line.lengthM);
    const innerOffsetsM = line.offsetsM.filter((offsetM) => offsetM > progress.progressM && offsetM < endM);
    const path = [progress.progressM, ...innerOffsetsM, endM].map((offsetM) =>
      getPointAlongLine(line, offsetM),
    );
    await this.gps.travelAlong(path, SPEEDS_MPS[route.mode]);
    this.progressM = endM;
  }

  private async emitNextFix(): Promise<void> {
    if (this.gps.store.getState().level === null || this.gps.isTravelling) return;
    const { routeIndex, progress } = this.getGuidanceState() ?? {};
    if (!routeIndex || !progress || this.store.getState().isStopped) {
      return this.gps.setPosition(await this.gps.getPosition());
    }
    const { route } = routeIndex;
    if (route.id !== this.routeId) {
      if (this.detourM > 0) this.setDetouring(false);
      this.routeId = route.id;
      this.progressM = progress.progressM;
    }
    const mode = route.mode === 'transit' && !findRide(route, progress.segmentIndex) ? 'walk' : route.mode;
    return this.moveForOneSecond(routeIndex, SPEEDS_MPS[mode] * this.store.getState().speedFactor);
  }

  private moveForOneSecond({ line }: RouteIndex, maxSpeedMps: number): Promise<void> {
    const { isDetouring } = this.store.getState();
    const speedMps = Math.min(
      maxSpeedMps,
      isDetouring ? DETOUR_LENGTH_M - this.detourM : line.lengthM - this.progressM,
    );
    if (isDetouring) this.detourM += speedMps;
    else this.progressM += speedMps;

    const pointOnLine = getPointAlongLine(line, this.progressM);
    const headingDeg = (pointOnLine.headingDeg + (isDetouring ? 90 : 0)) % 360;
    const coordinate = offsetCoordinate(pointOnLine, headingDeg, this.detourM);
    return this.gps.emitFix({ ...coordinate, speedMps, headingDeg: speedMps > 0 ? headingDeg : null });
  }
}
