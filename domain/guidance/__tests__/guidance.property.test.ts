import fc from 'fast-check';

import { replayGuidance } from '@/dev/guidance/replayGuidance';
import { sampleLine } from '@/dev/simulated/sampleLine';
import { createFixAt, createTurnRoute } from '@/tests/support/guidance';
import { PROPERTY_OPTIONS } from '@/tests/support/properties';
import { createLine, createRoute } from '@/tests/support/routes';

/** Lines that cross and retrace themselves. */
const lineArbitrary = fc
  .array(
    fc.tuple(
      fc.integer({ min: 0, max: 7 }).map((octant) => octant * 45),
      fc.integer({ min: 30, max: 400 }),
    ),
    { minLength: 1, maxLength: 12 },
  )
  .map((stretches) => createLine(stretches));

const offsetArbitrary = fc.integer({ min: -200, max: 1200 });
const fixArbitrary = fc
  .tuple(
    offsetArbitrary,
    offsetArbitrary,
    fc.record({
      timestampMs: fc.nat(600_000),
      accuracyM: fc.nat(100),
      speedMps: fc.option(fc.nat(100)),
      headingDeg: fc.option(fc.nat(360)),
    }),
  )
  .map((parameters) => createFixAt(...parameters));

test('on any line, exact fixes give progress within 5 m of the distance travelled', () => {
  fc.assert(
    fc.property(lineArbitrary, fc.integer({ min: 2, max: 40 }), (line, speedMps) => {
      const route = createRoute({ line });

      const { progress } = replayGuidance(route, sampleLine(line, speedMps));

      const errorsM = progress.map(({ progressM }, index) =>
        Math.abs(progressM - Math.min(index * speedMps, route.lengthM)),
      );
      expect(Math.max(...errorsM)).toBeLessThanOrEqual(5);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any fixes give finite, non-negative distances and durations', () => {
  fc.assert(
    fc.property(fc.array(fixArbitrary, { minLength: 1, maxLength: 50 }), (fixes) => {
      const values = replayGuidance(createTurnRoute(), fixes).progress.flatMap((progress) => [
        progress.progressM,
        progress.remainingDistanceM,
        progress.remainingDurationS,
        progress.maneuverDistanceM,
      ]);

      expect(values.filter((value) => !Number.isFinite(value) || value < 0)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
