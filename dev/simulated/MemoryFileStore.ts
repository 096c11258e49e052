import type { FileStore } from '@/lib/platform/files/fileStore';

/** The subset of `Map` that holds the files' text by path. */
export interface FileTable {
  get(path: string): string | undefined;
  set(path: string, text: string): void;
  delete(path: string): void;
  keys(): Iterable<string>;
}

export class MemoryFileStore implements FileStore {
  constructor(readonly files: FileTable = new Map<string, string>()) {}

  async readText(path: string): Promise<string | null> {
    return this.files.get(path) ?? null;
  }

  async writeText(path: string, text: string): Promise<void> {
    this.files.set(path, text);
  }

  async appendText(path: string, text: string): Promise<void> {
    this.files.set(path, (this.files.get(path) ?? '') + text);
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    const text = this.files.get(sourcePath);
    if (text === undefined) throw new Error(`sourcePath ${sourcePath} does not exist`);
    this.files.set(targetPath, text);
    this.files.delete(sourcePath);
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
  }

  async deleteDirectory(path: string): Promise<void> {
    this.listDescendants(path).forEach((filePath) => this.files.delete(filePath));
  }

  async listDirectory(path: string): Promise<string[]> {
    const names = this.listDescendants(path).map((filePath) =>
      filePath.slice(path.length + 1).replace(/\/.*/, ''),
    );
    return [...new Set(names)];
  }

  private listDescendants(directoryPath: string): string[] {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }
}
