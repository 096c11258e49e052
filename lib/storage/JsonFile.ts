import { z } from 'zod';

import { AppError } from '@/domain/errors';
import type { AppServices } from '@/lib/platform/appServices';
import { SerialQueue } from '@/lib/utils/SerialQueue';

export type StorageServices = Pick<AppServices, 'fileStore' | 'errorReporter'>;

/** A stored file is `{ version, data }`. See "Stored files" in docs/architecture.md before changing a format. */
export interface FileFormat<Value> {
  name: string;
  version: number;
  schema: z.ZodType<Value>;
}

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() });

/**
 * A versioned, schema-checked JSON file that survives a kill at any point of a write.
 * Operations on one instance run in order, so keep one instance per path.
 */
export class JsonFile<Value> {
  private readonly queue = new SerialQueue();
  private readonly temporaryPath: string;

  constructor(
    private readonly services: StorageServices,
    private readonly path: string,
    private readonly format: FileFormat<Value>,
  ) {
    this.temporaryPath = `${path}.tmp`;
  }

  /** Returns null if the file is absent or corrupt. A corrupt file is quarantined and reported. */
  readValue(): Promise<Value | null> {
    return this.queue.runTask(async () => {
      const text = await this.services.fileStore.readText(this.path);
      if (text === null) return this.recoverTemporaryFile();

      const value = this.parseText(text);
      if (value === undefined) await this.quarantineFile();
      return value ?? null;
    });
  }

  /** Rejects with `common/STORAGE_FAILED`, for example when the disk is full. */
  writeValue(value: Value): Promise<void> {
    const text = JSON.stringify({ version: this.format.version, data: value });
    return this.queue.runTask(async () => {
      try {
        await this.services.fileStore.writeText(this.temporaryPath, text);
        await this.services.fileStore.moveFile(this.temporaryPath, this.path);
      } catch (cause) {
        throw new AppError('common/STORAGE_FAILED', {}, { cause });
      }
    });
  }

  deleteFile(): Promise<void> {
    return this.queue.runTask(async () => {
      await this.services.fileStore.deleteFile(this.temporaryPath);
      await this.services.fileStore.deleteFile(this.path);
    });
  }

  /** Completes a write that was killed after its move had deleted the target. */
  private async recoverTemporaryFile(): Promise<Value | null> {
    const text = await this.services.fileStore.readText(this.temporaryPath);
    const value = text === null ? undefined : this.parseText(text);
    if (value === undefined) return null;

    await this.services.fileStore.moveFile(this.temporaryPath, this.path);
    return value;
  }

  private async quarantineFile(): Promise<void> {
    const { name, version } = this.format;
    await this.services.fileStore.moveFile(this.path, `${this.path}.corrupt-${Date.now()}`);
    this.services.errorReporter.reportError(
      new Error(`Stored file does not match format ${name} version ${version}`),
    );
  }

  /** Returns undefined if `text` is not a valid file of this format. */
  private parseText(text: string): Value | undefined {
    try {
      const { version, data } = envelopeSchema.parse(JSON.parse(text));
      return version === this.format.version ? this.format.schema.parse(data) : undefined;
    } catch {
      return undefined;
    }
  }
}
