import { gpx as convertGpxToGeoJson } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';

import { decodePointChunks } from '@/domain/tracks/trackPoints';
import { GPX_TRACK, importGpxText } from '@/tests/support/gpx';
import { createManualDraft, createRecordedDraft } from '@/tests/support/tracks';

import { formatGpx, getGpxFileName } from '../formatGpx';

function exportDraft({ content, pointChunks }) {
  return formatGpx(content, decodePointChunks(pointChunks));
}

test.each([
  ['recorded', createRecordedDraft({ intro: 'Start early.' })],
  ['manual', createManualDraft({ mode: 'moto' })],
])('a %s track round-trips through import', async (_source, draft) => {
  const { title, intro, mode, distanceM, durationS, places } = draft.content;

  const { draft: importedDraft } = await importGpxText(exportDraft(draft));

  expect(importedDraft.content).toMatchObject({
    title,
    intro,
    mode,
    durationS,
    distanceM: expect.closeTo(distanceM, 0),
    places: places.map(({ name }) => ({ name })),
  });
});

test.each([
  ['412.64', ['<ele>412.6</ele>']],
  ['0', ['<ele>0</ele>']],
  ['-3,5', ['<ele>-3.5</ele>']],
  ['1e25', null],
])('an imported elevation of %p is exported as %p', async (elevation, expectedElements) => {
  const { draft } = await importGpxText(GPX_TRACK.replace('<time>', `<ele>${elevation}</ele><time>`));

  expect(exportDraft(draft).match(/<ele>.*<\/ele>/g)).toEqual(expectedElements);
});

test('another parser reads markup in a title as text', () => {
  const text = exportDraft(createRecordedDraft({ title: 'Fish & </name><b>chips\u0000 🐟' }));

  const { features } = convertGpxToGeoJson(new DOMParser().parseFromString(text, 'text/xml'));

  expect(features[0].properties.name).toBe('Fish & </name><b>chips 🐟');
});

test.each([
  ['../Côte: d’Azur?', 'Côte d’Azur.gpx'],
  ['...', 'track.gpx'],
])('the title %p gives the file name %p', (title, expectedName) => {
  expect(getGpxFileName(title)).toBe(expectedName);
});
