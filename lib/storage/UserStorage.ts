import { type FileFormat, JsonFile, type StorageServices } from './JsonFile';
import { PersistedState } from './PersistedState';

const ROOT_DIRECTORY = 'users';

/** One user's directory. Every stored file is created through it, so accounts on one phone share nothing. */
export class UserStorage {
  private readonly directoryPath: string;

  constructor(
    private readonly services: StorageServices,
    userId: string,
  ) {
    this.directoryPath = `${ROOT_DIRECTORY}/${userId}`;
  }

  static listUserIds({ fileStore }: StorageServices): Promise<string[]> {
    return fileStore.listDirectory(ROOT_DIRECTORY);
  }

  /** Returns the FileStore path of `relativePath` within the user's directory. */
  resolvePath(relativePath: string): string {
    return `${this.directoryPath}/${relativePath}`;
  }

  openFile<Value>(format: FileFormat<Value>, relativePath = `${format.name}.json`): JsonFile<Value> {
    return new JsonFile(this.services, this.resolvePath(relativePath), format);
  }

  openState<Value>(format: FileFormat<Value>, initialValue: NoInfer<Value>): PersistedState<Value> {
    return new PersistedState(this.openFile(format), initialValue);
  }

  deleteAllFiles(): Promise<void> {
    return this.services.fileStore.deleteDirectory(this.directoryPath);
  }
}
