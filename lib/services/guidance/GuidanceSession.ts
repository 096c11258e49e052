import { createStore } from 'zustand/vanilla';

import type { Announcement } from '@/domain/guidance/announcement';
import type { RouteIndex } from '@/domain/guidance/routeIndex';
import type { PlannedTrip, Trip, TripOptions } from '@/domain/guidance/trip';
import type { TripProgress } from '@/domain/guidance/tripProgress';
import { getViaPointsAhead } from '@/domain/guidance/viaPointsAhead';
import type { RoutePlan } from '@/domain/routing/routePlan';
import { MINUTE_MS } from '@/domain/time';
import { formatAnnouncements } from '@/lib/i18n/announcements';
import type { SettingsStore } from '@/lib/services/account/SettingsStore';
import type { AudioQueue } from '@/lib/services/audio/AudioQueue';
import type { LocationService } from '@/lib/services/location/LocationService';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';

import { ActiveTrip, type TripSnapshot, type ViaPointEditor } from './ActiveTrip';
import { TripPlanner } from './TripPlanner';
import { type StoredTrip, TripStorage } from './TripStorage';

const UNATTENDED_TIMEOUT_MS = 5 * MINUTE_MS;

/** `trip`, `routeIndex` and `progress` are null together. A fix changes only `progress`. */
export interface GuidanceSessionState {
  trip: Trip | null;
  routeIndex: RouteIndex | null;
  progress: TripProgress | null;
  isRerouting: boolean;
  didDropViaPoints: boolean;
  /** A new object for each prompt, whether or not the voice is on. */
  lastPrompt: { text: string } | null;
  /** The trip that was active when the process was killed, until the user resumes or discards it. */
  interruptedTrip: StoredTrip | null;
}

const IDLE_STATE: GuidanceSessionState = {
  trip: null,
  routeIndex: null,
  progress: null,
  isRerouting: false,
  didDropViaPoints: false,
  lastPrompt: null,
  interruptedTrip: null,
};

interface GuidanceDependencies {
  settings: Pick<SettingsStore, 'store'>;
  location: Pick<LocationService, 'addConsumer' | 'getCurrentFix'>;
  audioQueue: Pick<AudioQueue, 'speakText' | 'cancelSounds'>;
}

/** The user's one trip, from Start to End: it receives fixes, speaks and is stored, with or without a UI. */
export class GuidanceSession implements SessionService {
  private readonly state = createStore<GuidanceSessionState>(() => IDLE_STATE);
  private readonly planner: TripPlanner;
  private readonly storage: TripStorage;
  private activeTrip: ActiveTrip | null = null;
  private unattendedSinceMs: number | null = null;
  private removeConsumer: Unsubscribe | null = null;
  private unsubscribeFromSettings: Unsubscribe | null = null;
  readonly store: ReadableStore<GuidanceSessionState> = this.state;

  constructor(
    private readonly context: SessionContext,
    private readonly dependencies: GuidanceDependencies,
  ) {
    this.planner = new TripPlanner(context.backend, dependencies.settings);
    this.storage = new TripStorage(context);
  }

  async start(): Promise<void> {
    const { settings, audioQueue } = this.dependencies;
    this.state.setState({ interruptedTrip: await this.storage.loadTrip() });
    this.unsubscribeFromSettings = settings.store.subscribe(({ isVoiceEnabled }) => {
      if (!isVoiceEnabled) audioQueue.cancelSounds('prompt');
    });
  }

  stop(): Promise<void> {
    this.unsubscribeFromSettings?.();
    this.deactivateTrip();
    return this.storage.flushWrites();
  }

  prepareSignOut(): Promise<void> {
    this.endTrip();
    return this.storage.flushWrites();
  }

  /** Plans from the current location through the via points ahead of it. Spread the result into `startTrip`. */
  async planRoute(plan: RoutePlan): Promise<PlannedTrip> {
    const fix = await this.dependencies.location.getCurrentFix();
    return this.planner.planFromFix(fix, plan, getViaPointsAhead(plan, fix));
  }

  /** Replaces the active or interrupted trip, if there is one. */
  startTrip(options: TripOptions): void {
    const { route, plan, isRecording, passedViaPoints = [], chatId = null } = options;
    const trip = { id: this.context.createId(), route, plan, passedViaPoints, isRecording, chatId };
    this.activateTrip({ trip, progressM: 0 }, options.didDropViaPoints);
  }

  resumeTrip(storedTrip = this.state.getState().interruptedTrip): void {
    if (storedTrip) this.activateTrip(storedTrip);
  }

  /** Continues the trip on a route through the via points of `plan` that are still ahead. Rejects on failure. */
  async changePlan(plan: RoutePlan, editViaPoints?: ViaPointEditor): Promise<void> {
    await this.activeTrip?.changePlan(plan, await this.dependencies.location.getCurrentFix(), editViaPoints);
  }

  /** Continues the trip from `progressM` on a route that is already planned, so it needs no connection. */
  switchRoute(plannedTrip: PlannedTrip, progressM = 0): void {
    this.activeTrip?.switchRoute(plannedTrip, progressM);
  }

  attachChat(chatId: string | null): void {
    this.activeTrip?.attachChat(chatId);
  }

  /** Ends the active trip, or discards the interrupted one. */
  endTrip(): void {
    this.deactivateTrip();
    void this.storage.deleteTrip();
    this.state.setState(IDLE_STATE);
  }

  private activateTrip(storedTrip: StoredTrip, didDropViaPoints = false): void {
    const activeTrip: ActiveTrip = new ActiveTrip(storedTrip, didDropViaPoints, {
      deviceStatus: this.context.deviceStatus,
      errorReporter: this.context.errorReporter,
      planner: this.planner,
      onUpdate: async (snapshot, announcements) => {
        // A response can arrive after its trip has ended.
        if (this.activeTrip === activeTrip) await this.handleUpdate(snapshot, announcements);
      },
    });
    this.deactivateTrip();
    this.activeTrip = activeTrip;
    // Registered before the store changes, so that consumers added in response read this fix's progress.
    this.removeConsumer = this.dependencies.location.addConsumer({
      level: 'navigation',
      onFix: async (fix) => {
        await activeTrip.handleFix(fix);
        this.endTripIfUnattended(fix.timestampMs);
      },
    });
    void activeTrip.publishUpdate();
  }

  /** Stops the GPS and the recording of a phone that stays locked after arrival, unless a chat is attached. */
  private endTripIfUnattended(nowMs: number): void {
    const { trip, progress } = this.state.getState();
    const isUnattended =
      progress?.hasArrived && trip?.chatId === null && !this.context.deviceStatus.getState().isForeground;
    this.unattendedSinceMs = isUnattended ? (this.unattendedSinceMs ?? nowMs) : null;
    if (nowMs - (this.unattendedSinceMs ?? nowMs) >= UNATTENDED_TIMEOUT_MS) this.endTrip();
  }

  private deactivateTrip(): void {
    this.removeConsumer?.();
    this.activeTrip = null;
    this.dependencies.audioQueue.cancelSounds('prompt');
  }

  private async handleUpdate(snapshot: TripSnapshot, announcements: Announcement[]): Promise<void> {
    const { settings, audioQueue } = this.dependencies;
    const saving = this.saveSnapshot(snapshot);
    const text = formatAnnouncements(announcements);
    this.state.setState(({ lastPrompt }) => ({
      ...snapshot,
      lastPrompt: text ? { text } : lastPrompt,
      interruptedTrip: null,
    }));
    if (text && settings.store.getState().isVoiceEnabled) await audioQueue.speakText(text, 'prompt');
    await saving;
  }

  private async saveSnapshot({ trip, progress: { progressM, hasArrived } }: TripSnapshot): Promise<void> {
    const previousState = this.state.getState();
    if (hasArrived) {
      if (!previousState.progress?.hasArrived) await this.storage.deleteTrip();
    } else if (trip === previousState.trip) {
      await this.storage.saveProgress({ trip, progressM });
    } else {
      await this.storage.saveTrip({ trip, progressM });
    }
  }
}
