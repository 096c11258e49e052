import { AppError } from '@/domain/errors';
import { publishTrackContract, unpublishTrackContract } from '@/domain/tracks/contracts';
import { assertPublishable } from '@/domain/tracks/publicView';
import { type Track, trackContentSchema } from '@/domain/tracks/track';
import type { Backend } from '@/lib/api/backend';
import { callFunction } from '@/lib/api/callFunction';

import type { TrackStore } from './TrackStore';
import type { TrackSynchronizer } from './TrackSynchronizer';
import type { TrackUploads } from './TrackUploads';

interface TrackServices {
  tracks: TrackStore;
  trackSync: TrackSynchronizer;
  trackUploads: TrackUploads;
}

function hasSameContent(first: Track, second: Track): boolean {
  return JSON.stringify(trackContentSchema.parse(first)) === JSON.stringify(trackContentSchema.parse(second));
}

/** Waits for the track's uploads and edits to reach the server, then creates or updates its work. */
export async function publishWork(
  backend: Backend,
  { tracks, trackSync, trackUploads }: TrackServices,
  trackId: string,
): Promise<void> {
  const track = await tracks.readLiveTrack(trackId);
  assertPublishable(track);
  await trackUploads.waitForUploads(track);

  const reviewedTrack = await tracks.readLiveTrack(trackId);
  await trackSync.syncTrack(trackId);
  const syncedTrack = await tracks.readLiveTrack(trackId);
  // The sync can bring another phone's edit, which the user has not seen.
  if (!hasSameContent(reviewedTrack, syncedTrack)) throw new AppError('tracks/REVISION_CONFLICT');

  await callFunction(backend, publishTrackContract, { trackId, revision: syncedTrack.revision });
  await trackSync.syncTrack(trackId);
}

export async function unpublishWork(
  backend: Backend,
  { trackSync }: TrackServices,
  trackId: string,
): Promise<void> {
  await callFunction(backend, unpublishTrackContract, { trackId });
  await trackSync.syncTrack(trackId);
}
