import type { MediaRef } from './media';

export type UploadState =
  /** Behind other uploads, or offline. */
  | { status: 'queued' }
  /** `progress` runs from 0 to 1. */
  | { status: 'uploading'; progress: number }
  | { status: 'retry' }
  | { status: 'uploaded'; mediaRef: MediaRef };

export type UploadStatesById = Partial<Record<string, UploadState>>;
