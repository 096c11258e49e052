import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DocumentExchange } from './documentExchange';

export const expoDocumentExchange: DocumentExchange = {
  async pickDocument() {
    // Neither system maps `.gpx` to a MIME type reliably, and a filter would grey such files out.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
  },

  async shareDocument({ name, mimeType, text }) {
    // On Android the receiving app reads the file after `shareAsync` resolves, so only earlier ones are deleted.
    const directory = new Directory(Paths.cache, 'shared-documents');
    if (directory.exists) directory.delete();
    const file = new File(directory, name);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
