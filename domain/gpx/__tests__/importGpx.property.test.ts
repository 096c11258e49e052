import fc from 'fast-check';

import { AppError } from '@/domain/errors';
import { trackContentSchema } from '@/domain/tracks/track';
import { decodePointChunks } from '@/domain/tracks/trackPoints';
import { GPX_TRACK, importGpxText } from '@/tests/support/gpx';
import { PROPERTY_OPTIONS } from '@/tests/support/properties';

import { formatGpx } from '../formatGpx';

const anyText = fc.string({ unit: 'binary', maxLength: 80, size: 'max' });
const attributeValue = fc.oneof(
  { weight: 6, arbitrary: fc.double({ min: -90, max: 90 }) },
  fc.double(),
  anyText,
);
const elementName = fc.constantFrom(
  'gpx',
  'trk',
  'trkseg',
  'trkpt',
  'rte',
  'rtept',
  'rpt',
  'wpt',
  'name',
  'desc',
  'time',
);

const { element } = fc.letrec((tie) => ({
  element: fc
    .tuple(elementName, attributeValue, attributeValue, fc.array(tie('child'), { maxLength: 4 }))
    .map(([name, lat, lon, children]) => `<${name} lat="${lat}" lon="${lon}">${children.join('')}</${name}>`),
  child: fc.oneof(
    { maxDepth: 3 },
    anyText,
    fc.date().map((date) => String(date.toJSON())),
    tie('element'),
  ),
}));

const editedFile = fc
  .tuple(fc.nat(GPX_TRACK.length), fc.nat(20), fc.oneof(anyText, element))
  .map(([index, length, text]) => GPX_TRACK.slice(0, index) + text + GPX_TRACK.slice(index + length));
const generatedFile = fc.array(element).map((elements) => `<gpx>${elements.join('')}</gpx>`);

test('any text gives a draft that can be stored and exported, or a typed error', () =>
  fc.assert(
    fc.asyncProperty(fc.oneof(anyText, editedFile, generatedFile), async (text) => {
      const result = await importGpxText(text).catch((error) =>
        error instanceof AppError ? null : Promise.reject(error),
      );
      if (result === null) return;

      const content = trackContentSchema.parse(JSON.parse(JSON.stringify(result.draft.content)));
      expect(formatGpx(content, decodePointChunks(result.draft.pointChunks))).not.toContain('"NaN"');
    }),
    PROPERTY_OPTIONS,
  ));
