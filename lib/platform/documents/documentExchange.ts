export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface SharedDocument {
  /** A file name without a directory. */
  name: string;
  mimeType: string;
  text: string;
}

/** Passes text files to and from other apps. */
export interface DocumentExchange {
  /** Opens the system's file picker. Resolves with null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Opens the system's share sheet. */
  shareDocument(document: SharedDocument): Promise<void>;
}
