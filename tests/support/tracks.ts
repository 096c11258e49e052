import { sampleLine } from '@/dev/simulated/sampleLine';
import type { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import { waitUntil } from '@/dev/simulated/waitUntil';
import { storeTrack } from '@/dev/tracks/storeTrack';
import type { Coordinate } from '@/domain/geo/coordinate';
import { getDistanceM, offsetCoordinate } from '@/domain/geo/spherical';
import { getPublicView } from '@/domain/tracks/publicView';
import { needsSync, type TrackContent } from '@/domain/tracks/track';
import {
  createPlace,
  createTrackDraft,
  createUnsyncedTrack,
  type TrackDraft,
} from '@/domain/tracks/trackEdits';
import type { ServerContext } from '@/functions/src/serverContext';

export const TRACK_ORIGIN = { lat: 47.1, lon: 9.5 };
export const TRACK_START_MS = Date.UTC(2026, 5, 1, 9);

export function getCoordinateAt(eastM: number, northM = 0): Coordinate {
  return offsetCoordinate(offsetCoordinate(TRACK_ORIGIN, 90, eastM), 0, northM);
}

/** Returns "Stop 1", "Stop 2" and so on, 100 m apart. */
export function createPlaces(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createPlace(`place-${index + 1}`, { ...getCoordinateAt(index * 100), name: `Stop ${index + 1}` }),
  );
}

function createDraft(fields, segments, overrides: Partial<TrackContent>): TrackDraft {
  const defaults = { title: 'River loop', mode: 'walk', createdAt: new Date(TRACK_START_MS) };
  const draft = createTrackDraft({ ...defaults, ...fields, ...overrides }, segments);
  return { ...draft, content: { ...draft.content, ...overrides } };
}

export function createManualDraft(overrides: Partial<TrackContent> = {}) {
  return createDraft({ source: 'manual', places: createPlaces(3) }, [], overrides);
}

/** By default, 2 km due east from "Home" past "Café" to "Office". */
export function createRecordedDraft(
  overrides: Partial<TrackContent> = {},
  line = [TRACK_ORIGIN, getCoordinateAt(1000), getCoordinateAt(2000)],
) {
  const places = [
    createPlace('home', { ...line[0], name: 'Home' }),
    createPlace('cafe', { ...line[1], name: 'Café' }),
    createPlace('office', { ...line.at(-1), name: 'Office' }),
  ];
  return createDraft({ source: 'recorded', places }, [sampleLine(line, 10, TRACK_START_MS)], overrides);
}

export function createImportedTrack(points: Coordinate[]) {
  const fields = { title: 'Ride', source: 'imported', mode: 'cycle', places: [], createdAt: new Date(0) };
  const segment = points.map(({ lat, lon }) => ({ lat, lon, timestampMs: null }));
  return createUnsyncedTrack('track', createTrackDraft(fields, [segment]));
}

/** Returns the distance from `coordinate` to the nearest vertex or place that others see. */
export function getClosestApproachM(track, coordinate = TRACK_ORIGIN) {
  const { line, places } = getPublicView(track);
  return Math.min(...[...line, ...places].map((point) => getDistanceM(coordinate, point)));
}

/** Stores a track on the server, and returns its id. */
export async function createServerTrack(
  context: ServerContext,
  ownerId: string,
  draft = createManualDraft(),
) {
  const trackId = crypto.randomUUID();
  await storeTrack(context, { trackId, ownerId }, draft);
  return trackId;
}

/** Stores a track on `phone`, and returns its id. */
export async function createPhoneTrack(phone: SimulatedPhone, draft = createManualDraft()) {
  const trackId = crypto.randomUUID();
  await phone.session.tracks.createTrack(trackId, draft);
  return trackId;
}

/** Waits until `phone` has the track with nothing left to upload, and returns it. */
export function waitForSyncedTrack(phone: SimulatedPhone, trackId: string) {
  return waitUntil(async () => {
    const track = await phone.session.tracks.readTrack(trackId);
    return track !== null && !needsSync(track) && track;
  });
}
