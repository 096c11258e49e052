import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './fileStore';

function getOrCreateFile(path: string): File {
  const file = new File(Paths.document, path);
  if (!file.exists) file.create({ intermediates: true });
  return file;
}

export const expoFileStore: FileStore = {
  async readText(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.text() : null;
  },
  async writeText(path, text) {
    getOrCreateFile(path).write(text);
  },
  async appendText(path, text) {
    getOrCreateFile(path).write(text, { append: true });
  },
  async moveFile(sourcePath, targetPath) {
    await new File(Paths.document, sourcePath).move(new File(Paths.document, targetPath), {
      overwrite: true,
    });
  },
  async deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
};
