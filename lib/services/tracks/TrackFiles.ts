import type { Track } from '@/domain/tracks/track';
import type { PointChunk } from '@/domain/tracks/trackPoints';
import type { SessionContext } from '@/lib/services/sessionService';
import { pointChunkFormat, trackFormat } from '@/lib/storage/formats/tracks';
import type { JsonFile } from '@/lib/storage/JsonFile';

const DIRECTORY_NAME = 'tracks';

/** The layout of stored tracks: one directory each, with separate point files that a list never reads. */
export class TrackFiles {
  constructor(private readonly context: Pick<SessionContext, 'storage' | 'fileStore'>) {}

  listTrackIds(): Promise<string[]> {
    return this.context.fileStore.listDirectory(this.context.storage.resolvePath(DIRECTORY_NAME));
  }

  openTrack(trackId: string): JsonFile<Track> {
    return this.context.storage.openFile(trackFormat, `${DIRECTORY_NAME}/${trackId}/track.json`);
  }

  openPointChunk(trackId: string, index: number): JsonFile<PointChunk> {
    return this.context.storage.openFile(
      pointChunkFormat,
      `${DIRECTORY_NAME}/${trackId}/points-${index}.json`,
    );
  }

  deleteTrack(trackId: string): Promise<void> {
    const directoryPath = this.context.storage.resolvePath(`${DIRECTORY_NAME}/${trackId}`);
    return this.context.fileStore.deleteDirectory(directoryPath);
  }
}
