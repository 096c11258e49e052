import { MemoryFileStore } from '@/dev/simulated/MemoryFileStore';

/**
 * A file store with the faults of a phone: a full disk, and a kill in the middle of an operation.
 * To restart after a kill, create a new store over the same `files`.
 */
export class FaultyFileStore extends MemoryFileStore {
  isDiskFull = false;
  isKilled = false;
  private remainingOperationCount = Infinity;

  /** Lets `operationCount` mutations complete, interrupts the next one and rejects all later ones. */
  scheduleKill(operationCount: number) {
    this.remainingOperationCount = operationCount;
  }

  async writeText(path: string, text: string) {
    await this.injectFault(this.isDiskFull, () => super.writeText(path, text.slice(0, text.length / 2)));
    return super.writeText(path, text);
  }

  async appendText(path: string, text: string) {
    await this.injectFault(this.isDiskFull, () => super.appendText(path, text.slice(0, text.length / 2)));
    return super.appendText(path, text);
  }

  async moveFile(sourcePath: string, targetPath: string) {
    await this.injectFault(false, () => super.deleteFile(targetPath));
    return super.moveFile(sourcePath, targetPath);
  }

  async deleteFile(path: string) {
    await this.injectFault(false);
    return super.deleteFile(path);
  }

  async deleteDirectory(path: string) {
    await this.injectFault(false);
    return super.deleteDirectory(path);
  }

  private async injectFault(isOutOfSpace: boolean, applyPartialEffect = async () => {}) {
    if (this.isKilled) throw new Error('The process was killed');
    this.isKilled = this.remainingOperationCount === 0;
    this.remainingOperationCount -= 1;
    if (!this.isKilled && !isOutOfSpace) return;

    await applyPartialEffect();
    throw new Error(this.isKilled ? 'The process was killed' : 'No space left on device');
  }
}
