/** Text files in the app's private directory. Paths are relative, with `/` as the separator. */
export interface FileStore {
  /** Returns null if the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Creates parent directories. Not atomic: a kill can leave a partial file. */
  writeText(path: string, text: string): Promise<void>;
  /** Creates the file and its parent directories if they do not exist. */
  appendText(path: string, text: string): Promise<void>;
  /** Not atomic: an existing `targetPath` is deleted first. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. Does nothing if the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
  /** Returns the names of the files and directories in `path`; none if it does not exist. */
  listDirectory(path: string): Promise<string[]>;
}
