import { fetchRegionInfo, type RegionInfo } from '@/dev/region/regionClient';
import { SAMPLE_TRACKS, type SampleStop, type SampleTrack } from '@/dev/tracks/sampleTracks';
import { storeTrack } from '@/dev/tracks/storeTrack';
import { getElementAt } from '@/domain/array';
import { decodePolyline } from '@/domain/geo/polyline';
import { createDirectPlan } from '@/domain/routing/routePlan';
import { getPlaceViaPoints } from '@/domain/routing/viaPoints';
import { DAY_MS, SECOND_MS } from '@/domain/time';
import type { TrackPlace } from '@/domain/tracks/track';
import { createPlace, createTrackDraft } from '@/domain/tracks/trackEdits';
import type { TrackSegment } from '@/domain/tracks/trackPoints';
import { findRoutes } from '@/functions/src/routing/findRoutes';
import type { ServerContext } from '@/functions/src/serverContext';
import { publishTrack } from '@/functions/src/tracks/publishTrack';

import { getSeedAudio, getSeedImage } from './seedMedia';
import type { SeedUsers } from './testLogins';

export function getSeedTrackId(userId: string, key: string): string {
  return `${userId}-${key}`;
}

function getStartMs(sample: SampleTrack): number {
  return Date.now() - sample.ageDays * DAY_MS;
}

/** In a region that has no place of the stop's name, a hash of the name selects another one. */
function createStopPlace({ places }: RegionInfo, stop: SampleStop, index: number): TrackPlace {
  const nameHash = Buffer.from(stop.name).reduce((sum, byte) => sum + byte, 0);
  const place =
    places.find(({ name }) => name === stop.name) ?? getElementAt(places, nameHash % places.length);
  const media = [...(stop.images ?? []).map(getSeedImage), ...(stop.hasAudio ? [getSeedAudio(30)] : [])];
  return { ...createPlace(`stop-${index}`, place, stop.text), media };
}

async function planSegment(
  context: ServerContext,
  sample: SampleTrack,
  places: TrackPlace[],
): Promise<TrackSegment> {
  const { routes } = await findRoutes(context, {
    origin: getElementAt(places, 0),
    headingDeg: null,
    plan: {
      ...createDirectPlan(getElementAt(places, places.length - 1), sample.mode),
      viaPoints: getPlaceViaPoints(places.slice(1, -1)),
    },
    units: 'metric',
    includesAlternatives: false,
  });
  const route = getElementAt(routes, 0);
  const line = decodePolyline(route.polyline);
  const intervalMs = (route.durationS * SECOND_MS) / line.length;
  const startMs = getStartMs(sample);
  return line.map((vertex, index) => ({ ...vertex, timestampMs: startMs + index * intervalMs }));
}

/** Skips an existing track, because a phone may have later revisions of it. */
async function seedTrack(context: ServerContext, ownerId: string, sample: SampleTrack): Promise<void> {
  const trackId = getSeedTrackId(ownerId, sample.key);
  if ((await context.firestore.doc(`tracks/${trackId}`).get()).exists) return;

  const region = await fetchRegionInfo();
  const { title, source, mode, intro = '', cover } = sample;
  const places = sample.stops.map((stop, index) => createStopPlace(region, stop, index));
  const segments = source === 'recorded' ? [await planSegment(context, sample, places)] : [];
  const createdAt = new Date(getStartMs(sample));
  const draft = createTrackDraft({ title, source, mode, intro, places, createdAt }, segments);
  if (cover) draft.content.media = [getSeedImage(cover)];
  await storeTrack(context, { trackId, ownerId }, draft);
}

/** Seeds Theo's tracks, as drafts. */
export async function seedTracks(context: ServerContext, users: SeedUsers): Promise<void> {
  const samples = SAMPLE_TRACKS.filter(({ owner }) => owner === 'theo');
  await Promise.all(samples.map((sample) => seedTrack(context, users.theo.id, sample)));
}

/** Publishes the sample works, which every user sees. */
export async function seedWorks(context: ServerContext, users: SeedUsers): Promise<void> {
  for (const sample of SAMPLE_TRACKS.filter(({ isPublished }) => isPublished)) {
    const userId = users[sample.owner].id;
    const trackId = getSeedTrackId(userId, sample.key);
    await seedTrack(context, userId, sample);
    const revision = Number((await context.firestore.doc(`tracks/${trackId}`).get()).get('revision'));
    const pastContext = { ...context, getNowMs: () => getStartMs(sample) };
    if (revision === 1) await publishTrack(pastContext, { userId }, { trackId, revision });
  }
}
