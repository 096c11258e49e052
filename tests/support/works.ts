import type { TrackContent } from '@/domain/tracks/track';
import { publishTrack } from '@/functions/src/tracks/publishTrack';

import { createCaller } from './serverContext';
import { createManualDraft, createServerTrack } from './tracks';
import { adminContext } from './users';

/** Publishes a manual track with three places, and returns its id. */
export async function createWork(
  user: { id: string },
  overrides: Partial<TrackContent> = {},
  context = adminContext,
) {
  const trackId = await createServerTrack(context, user.id, createManualDraft(overrides));
  await publishTrack(context, createCaller(user.id), { trackId, revision: 1 });
  return trackId;
}
