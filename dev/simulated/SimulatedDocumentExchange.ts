import type {
  DocumentExchange,
  PickedDocument,
  SharedDocument,
} from '@/lib/platform/documents/documentExchange';

/** Returns the documents that a test has queued, and records the shared ones. */
export class SimulatedDocumentExchange implements DocumentExchange {
  readonly sharedDocuments: SharedDocument[] = [];
  private readonly queuedDocuments: PickedDocument[] = [];

  queueDocument(name: string, text: string): void {
    this.queuedDocuments.push({ name, sizeBytes: text.length, readText: async () => text });
  }

  async pickDocument(): Promise<PickedDocument | null> {
    return this.queuedDocuments.shift() ?? null;
  }

  async shareDocument(document: SharedDocument): Promise<void> {
    this.sharedDocuments.push(document);
  }
}
