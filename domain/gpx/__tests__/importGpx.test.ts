import { GPX_SEGMENT, GPX_TRACK, importGpxText } from '@/tests/support/gpx';

import { importGpx } from '../importGpx';

const ROUTE =
  '<rte><rtept lat="47" lon="9"><name>Depot</name></rtept><rtept lat="47.01" lon="9"><name>Pass</name></rtept></rte>';

async function importContent(text) {
  return (await importGpxText(text)).draft.content;
}

test.each([
  ['nothing unusual', GPX_TRACK],
  ['a byte order mark', `\uFEFF${GPX_TRACK}`],
  ['namespace prefixes', GPX_TRACK.replace(/<(\/?)(?=[a-z])/g, '<$1g:')],
  ['no trkseg', GPX_TRACK.replace(/<\/?trkseg>/g, '')],
  ['a name in CDATA over several lines', GPX_TRACK.replace('Pass road', '\n<![CDATA[Pass\r\n road]]>\n')],
  ['decimal commas', GPX_TRACK.replace(/(\d)\.(\d)/g, '$1,$2')],
  ['times without a zone', GPX_TRACK.replace(/Z</g, '<')],
  ['a time with an offset', GPX_TRACK.replace('T09:00:00Z', ' 11:00:00.000+0200')],
])('reads a track with %s', async (_description, text) => {
  expect(await importContent(text)).toMatchObject({
    title: 'Pass road',
    distanceM: expect.closeTo(111, 0),
    durationS: 60,
    createdAt: new Date('2026-06-01T09:00:00Z'),
    hidesEnds: true,
    places: [{ name: 'Start' }, { name: 'Finish' }],
  });
});

test('sums the length within segments only', async () => {
  const { distanceM } = await importContent(`<gpx><trk>${GPX_SEGMENT}${GPX_SEGMENT}</trk></gpx>`);

  expect(distanceM).toBeCloseTo(222, 0);
});

test('prefers a track to a route', async () => {
  const { distanceM } = await importContent(`<gpx>${ROUTE}<trk>${GPX_SEGMENT}</trk></gpx>`);

  expect(distanceM).toBeCloseTo(111, 0);
});

test('reads an unnamed route, with its named points as places', async () => {
  expect(await importContent(`<gpx>${ROUTE}</gpx>`)).toMatchObject({
    title: 'Sunday ride',
    distanceM: expect.closeTo(1112, 0),
    durationS: null,
    places: [{ name: 'Depot' }, { name: 'Pass' }],
  });
});

test('follows the road geometry in Garmin’s route extension', async () => {
  const route = ROUTE.replace('</rtept>', '<extensions><gpxx:rpt lat="46.99" lon="9"/></extensions></rtept>');

  expect((await importContent(`<gpx>${route}</gpx>`)).distanceM).toBeCloseTo(3336, 0);
});

test('does not use the author’s name as the title', async () => {
  const { title } = await importContent(
    `<gpx><metadata><author><name>Theo</name></author></metadata>${ROUTE}</gpx>`,
  );

  expect(title).toBe('Sunday ride');
});

test.each([
  ['motorcycling', 'moto'],
  ['Ride', 'cycle'],
  ['trail_running', 'walk'],
  ['9', 'drive'],
])('reads the activity %p as %s', async (type, expectedMode) => {
  expect((await importContent(GPX_TRACK.replace('</name>', `</name><type>${type}</type>`))).mode).toBe(
    expectedMode,
  );
});

test('counts the waypoints beyond the 50th', async () => {
  const { draft, omittedPlaceCount } = await importGpxText(
    `<gpx>${'<wpt lat="47" lon="9"/>'.repeat(53)}</gpx>`,
  );

  expect([draft.content.places.length, omittedPlaceCount]).toEqual([50, 3]);
});

test('counts the points without valid coordinates', async () => {
  const text = GPX_TRACK.replace('</trkseg>', '<trkpt lat="" lon=""/><trkpt lat="91" lon="9"/></trkseg>');

  const { draft, invalidPointCount } = await importGpxText(text);

  expect([Math.round(draft.content.distanceM), invalidPointCount]).toEqual([111, 2]);
});

test.each([
  ['an empty file', '', 'tracks/GPX_EMPTY'],
  ['KML', '<kml><Placemark/></kml>', 'tracks/GPX_WRONG_FORMAT'],
  ['a truncated file', GPX_TRACK.slice(0, -30), 'tracks/GPX_TRUNCATED'],
  ['a file without points', '<gpx><trk><trkseg/></trk></gpx>', 'tracks/GPX_NO_POINTS'],
  ['a self-closing root', '<gpx version="1.1"/>', 'tracks/GPX_NO_POINTS'],
  [
    'a file without valid coordinates',
    '<gpx><wpt lat="north" lon="9"/></gpx>',
    'tracks/GPX_INVALID_COORDINATES',
  ],
])('refuses %s', (_description, text, code) => expect(importGpxText(text)).rejects.toThrow(code));

test('refuses a file over 25 MB without reading it', async () => {
  const file = { name: 'large.gpx', sizeBytes: 25 * 1024 * 1024 + 1, readText: jest.fn() };

  await expect(importGpx(file, {})).rejects.toThrow('tracks/GPX_TOO_LARGE');

  expect(file.readText).not.toHaveBeenCalled();
});
