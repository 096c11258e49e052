import { isMediaRef } from '@/domain/media/media';

import { listMediaUrls } from './attachments';
import type { Track } from './track';
import type { LiveTrackDocument, TrackDocument } from './trackDocument';
import type { WorkPlace } from './work';

const MAX_CHANGE_ID_COUNT = 50;

/** The documents of one upload. */
export interface TrackRevision {
  document: Omit<LiveTrackDocument, 'ownerId' | 'updatedAt'>;
  places: WorkPlace[];
}

/** Returns the id of the phone's latest edit, unless one of the server's revisions already holds that edit. */
export function getUnsentChangeId(track: Track, document: TrackDocument | null): string | null {
  const changeId = track.pendingChangeIds.at(-1);
  return changeId === undefined || document?.changeIds.includes(changeId) ? null : changeId;
}

/** Returns the change id of the server's latest revision, if another phone wrote it and this one lacks it. */
export function getUnseenChangeId(track: Track, document: TrackDocument): string | null {
  const changeId = document.changeIds.at(-1);
  if (changeId === undefined || document.revision <= track.revision) return null;
  return track.pendingChangeIds.includes(changeId) ? null : changeId;
}

/** Returns the revision that follows `base` and holds the content of `track`. */
export function createRevision(
  track: Track,
  changeId: string,
  base: LiveTrackDocument | null,
): TrackRevision {
  const { places, pendingChangeIds, pendingChunkCount, isDeleted, ...sharedFields } = track;
  return {
    document: {
      ...sharedFields,
      media: track.media.filter(isMediaRef),
      status: base?.status ?? 'draft',
      publishedRevision: base?.publishedRevision ?? null,
      revision: (base?.revision ?? 0) + 1,
      changeIds: [...(base?.changeIds ?? []), changeId].slice(-MAX_CHANGE_ID_COUNT),
      mediaUrls: [...new Set([...(base?.mediaUrls ?? []), ...listMediaUrls(track)])],
      deletedAt: null,
    },
    places: places.map((place, order) => ({ ...place, order, media: place.media.filter(isMediaRef) })),
  };
}

/** Records that the server has `document`. Edits made after the one that it holds stay pending. */
export function acknowledgeRevision(track: Track, document: TrackRevision['document']): Track {
  const { revision, status, publishedRevision } = document;
  const isCurrent =
    revision === track.revision && status === track.status && publishedRevision === track.publishedRevision;
  if (isCurrent) return track;

  const acknowledgedCount = track.pendingChangeIds.indexOf(document.changeIds.at(-1) ?? '') + 1;
  const pendingChangeIds = track.pendingChangeIds.slice(acknowledgedCount);
  return { ...track, revision, status, publishedRevision, pendingChangeIds };
}
