import type { DocumentExchange } from '@/lib/platform/documents/documentExchange';

/** Uses the browser's file chooser and downloads. */
export const browserDocumentExchange: DocumentExchange = {
  pickDocument() {
    return new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null);
      });
      input.click();
    });
  },

  async shareDocument({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
};
