import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';
import type { Attachment } from '@/domain/media/media';
import { listAttachments } from '@/domain/tracks/attachments';
import { needsSync, type Track } from '@/domain/tracks/track';

/** Returns null once the track is deleted. */
export function useTrack(trackId: string): Track | null {
  const track = useStore(useSessionServices().tracks.store, ({ tracksById }) => tracksById[trackId]);
  return track && !track.isDeleted ? track : null;
}

export function useHasFailedUpload(attachments: readonly Attachment[]): boolean {
  return useStore(useSessionServices().uploads.store, (states) =>
    attachments.some(({ id }) => states[id]?.status === 'retry'),
  );
}

export function useTrackSyncStatus(track: Track): 'synced' | 'pending' | 'uploadFailed' {
  if (useHasFailedUpload(listAttachments(track))) return 'uploadFailed';
  return needsSync(track) ? 'pending' : 'synced';
}
