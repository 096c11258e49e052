import fc from 'fast-check';

import { sampleLine } from '@/dev/simulated/sampleLine';
import { offsetCoordinate } from '@/domain/geo/spherical';
import { PROPERTY_OPTIONS } from '@/tests/support/properties';
import { createImportedTrack, getClosestApproachM } from '@/tests/support/tracks';

import { getHiddenDistanceM } from '../hiddenZones';

test('anywhere, a straight work stops between one and 2.2 hidden distances from each end', () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const starts = fc.record({ lat: degrees(80), lon: degrees(180) });

  fc.assert(
    fc.property(starts, fc.nat(359), fc.integer({ min: 300, max: 3000 }), (start, bearingDeg, lengthM) => {
      const ends = [start, offsetCoordinate(start, bearingDeg, lengthM)];
      const track = createImportedTrack(sampleLine(ends, 20));

      const ratios = ends.map((end) => getClosestApproachM(track, end) / getHiddenDistanceM(lengthM));

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(1);
      expect(Math.max(...ratios)).toBeLessThan(2.2);
    }),
    PROPERTY_OPTIONS,
  );
});
