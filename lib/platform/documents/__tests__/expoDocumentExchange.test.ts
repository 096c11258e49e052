import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { expoDocumentExchange } from '../expoDocumentExchange';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = { name: 'ride.gpx', mimeType: 'application/gpx+xml', text: '<gpx/>' };

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await expect(expoDocumentExchange.pickDocument()).resolves.toBeNull();
});

test('a picked document has its name, size and text', async () => {
  const file = new File(Paths.cache, 'picked');
  file.write(DOCUMENT.text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'ride.gpx', uri: file.uri }] });

  const { name, sizeBytes, readText } = await expoDocumentExchange.pickDocument();

  expect([name, sizeBytes, await readText()]).toEqual(['ride.gpx', 6, '<gpx/>']);
});

test('sharing a name again passes a file with the new text', async () => {
  await expoDocumentExchange.shareDocument({ ...DOCUMENT, text: 'earlier text' });

  await expoDocumentExchange.shareDocument(DOCUMENT);

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect({ name: new File(uri).name, mimeType, text: await new File(uri).text() }).toEqual(DOCUMENT);
});
