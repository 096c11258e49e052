import fc from 'fast-check';

import { TRAVEL_MODES } from '@/domain/travelMode';
import { PROPERTY_OPTIONS } from '@/tests/support/properties';

import { formatLink, parseLink } from '../appLink';

function createDegreesArbitrary(limitDeg: number) {
  return fc.integer({ min: -limitDeg * 1e6, max: limitDeg * 1e6 }).map((microdegrees) => microdegrees / 1e6);
}

const coordinateFields = { lat: createDegreesArbitrary(90), lon: createDegreesArbitrary(180) };
const idArbitrary = fc.stringMatching(/^[A-Za-z0-9][\w-]{0,40}$/);
const nameArbitrary = fc
  .oneof(fc.string(), fc.string({ unit: 'grapheme' }))
  .map((name) => name.trim().normalize('NFC'))
  .filter((name) => name !== '');
const placeArbitrary = fc.record({ ...coordinateFields, name: nameArbitrary });
const planArbitrary = fc.record({
  destination: placeArbitrary,
  mode: fc.constantFrom(...TRAVEL_MODES),
  viaPoints: fc.array(fc.record({ ...coordinateFields, headingDeg: fc.option(fc.nat(360)) })),
  avoidsMotorways: fc.boolean(),
  avoidsTolls: fc.boolean(),
});
const linkArbitrary = fc.oneof(
  fc.record({ kind: fc.constant('location'), place: placeArbitrary }),
  fc.record({ kind: fc.constant('route'), plan: planArbitrary }),
  fc.record({ kind: fc.constant('work'), trackId: idArbitrary }),
  fc.record({ kind: fc.constant('post'), postId: idArbitrary }),
);
const corruptedUrlArbitrary = fc
  .tuple(
    linkArbitrary.map(formatLink),
    fc.nat(),
    fc.nat(20),
    fc.oneof(fc.string(), fc.string({ unit: 'binary' })),
  )
  .map(([url, offset, deleteCount, insertion]) => {
    const index = offset % url.length;
    return url.slice(0, index) + insertion + url.slice(index + deleteCount);
  });

function getParseOutcome(url: string) {
  try {
    return parseLink(url).kind;
  } catch (error) {
    return error.code;
  }
}

test('every link parses back to its value', () => {
  fc.assert(
    fc.property(linkArbitrary, (link) => expect(parseLink(formatLink(link))).toEqual(link)),
    PROPERTY_OPTIONS,
  );
});

test('any text gives a link or the typed error', () => {
  fc.assert(
    fc.property(fc.oneof(corruptedUrlArbitrary, fc.string({ unit: 'binary' })), (url) =>
      expect(['location', 'route', 'work', 'post', 'chats/LINK_INVALID']).toContain(getParseOutcome(url)),
    ),
    PROPERTY_OPTIONS,
  );
});
