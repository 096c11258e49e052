import type { ContentType, LocalMedia, MediaKind } from '@/domain/media/media';
import type { ReadableStore } from '@/lib/utils/store';

/** A picked or recorded file, in a cache that the system may purge. */
export interface CapturedFile {
  uri: string;
  contentType: ContentType;
  durationS: number | null;
}

export interface TransferOptions {
  signal: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onProgress: (progress: number) => void;
}

export interface MediaStore {
  /** Every URL that `upload` returns begins with this and a slash. The app loads media from no other address. */
  readonly baseUrl: string;
  /** The URL that `upload` returns for `file`. An upload whose response was lost has left an object there. */
  getUrl(file: LocalMedia, ownerId: string): string;
  upload(
    file: LocalMedia,
    kind: MediaKind,
    options: TransferOptions,
  ): Promise<{ url: string; sizeBytes: number }>;
  /** Does nothing if the object does not exist. */
  remove(url: string): Promise<void>;
}

/** Sends `file` as the body of an HTTP PUT, and resolves with the status code, that of an error too. */
export type PutFile = (file: LocalMedia, uploadUrl: string, options: TransferOptions) => Promise<number>;

/** Binary files. They share their paths with the FileStore, which deletes them. */
export interface MediaFiles {
  /** Moves `file` to `path`, erases the location tags of a video, and returns the size in bytes. */
  importFile(file: CapturedFile, path: string): Promise<number>;
  getUri(path: string): string;
}

export type PickSource = 'library' | 'camera';

export interface ImagePickOptions {
  source: PickSource;
  maxCount: number;
  /** Offers a square crop, and resizes for display at avatar sizes. */
  isAvatar?: boolean;
}

/** Both methods resolve with no files if the user cancels, and reject with `media/CAMERA_DENIED`. */
export interface MediaPicker {
  /** Returns resized, upright JPEG files without metadata. */
  pickImages(options: ImagePickOptions): Promise<CapturedFile[]>;
  /** Returns at most one file. */
  pickVideo(source: PickSource): Promise<CapturedFile[]>;
}

export interface AudioRecording {
  /** `level` is the current loudness, from 0 to 1. A recording ends by itself at the duration limit. */
  getStatus(): { durationS: number; level: number; hasEnded: boolean };
  /** Releases the microphone. */
  stop(): Promise<CapturedFile>;
}

export interface Microphone {
  /** Asks for permission if necessary, and rejects with `media/MICROPHONE_DENIED` without it. */
  startRecording(): Promise<AudioRecording>;
}

export interface ClipPlayback {
  uri: string;
  status: 'loading' | 'playing' | 'paused' | 'failed';
  positionS: number;
}

/** Plays the audio clip that the user tapped. Starting a clip stops the previous one. */
export interface ClipPlayer {
  readonly store: ReadableStore<{ playback: ClipPlayback | null }>;
  /** Resumes `uri` if it is paused, and otherwise starts it from the beginning. */
  playClip(uri: string): void;
  pauseClip(): void;
  stopClip(): void;
}

export interface MediaServices {
  mediaStore: MediaStore;
  mediaFiles: MediaFiles;
  mediaPicker: MediaPicker;
  microphone: Microphone;
  clipPlayer: ClipPlayer;
}
