import { decodePolyline, encodePolyline } from '../polyline';

test('encoding preserves six decimal digits', () => {
  const line = [
    { lat: 43.727601, lon: 7.415603 },
    { lat: -16.8, lon: -179.999999 },
  ];

  expect(decodePolyline(encodePolyline(line))).toEqual(line);
});

test('a line with precision 5 decodes when the precision is given', () => {
  expect(decodePolyline('_p~iF~ps|U', 5)).toEqual([{ lat: 38.5, lon: -120.2 }]);
});
