import { createLine, createRoute } from '@/tests/support/routes';

import { joinSections } from '../joinSections';

const EASTWARD_LINE = createLine([[90, 500]]);

function createSecondSection(bearingDeg, overrides = {}) {
  return createRoute({
    line: createLine([[bearingDeg, 500]], { origin: EASTWARD_LINE.at(-1) }),
    ...overrides,
  });
}

function createPrompts(...texts) {
  return texts.map((text, index) => ({ text, remainingDistanceM: 100 * (texts.length - index) }));
}

test('a road that continues across the join is one step', () => {
  const { steps } = joinSections(createRoute({ line: EASTWARD_LINE }), createSecondSection(90));

  expect(steps).toMatchObject([
    { maneuver: { type: 'depart' }, startIndex: 0, distanceM: expect.closeTo(1000) },
    { maneuver: { type: 'arrive' }, startIndex: 20 },
  ]);
});

test.each([
  [0, 'left'],
  [180, 'right'],
  [270, 'uturn'],
])('leaving the join on bearing %d adds the turn "%s"', (bearingDeg, modifier) => {
  const { steps } = joinSections(createRoute({ line: EASTWARD_LINE }), createSecondSection(bearingDeg));

  expect(steps[1]).toMatchObject({ maneuver: { type: 'turn', modifier }, startIndex: 10 });
});

test('no prompt announces an arrival or a departure at the join', () => {
  const first = createRoute({
    line: EASTWARD_LINE,
    departure: { voicePrompts: createPrompts('Drive east.', 'Turn right. Then you will arrive.') },
    turns: [{ startIndex: 9, voicePrompts: createPrompts('You have arrived.') }],
  });
  const second = createSecondSection(90, {
    departure: { voicePrompts: createPrompts('Set off.', 'Journey over.') },
  });

  const prompts = joinSections(first, second).steps.flatMap((step) => step.voicePrompts);

  expect(prompts.map(({ text }) => text)).toEqual(['Drive east.', 'Turn right.', 'Journey over.']);
});

test('spans of the second section are offset to their indexes on the joined line', () => {
  const second = createSecondSection(90, {
    congestionSpans: [{ startIndex: 2, endIndex: 4, level: 'heavy' }],
  });

  const { congestionSpans } = joinSections(createRoute({ line: EASTWARD_LINE }), second);

  expect(congestionSpans).toEqual([{ startIndex: 12, endIndex: 14, level: 'heavy' }]);
});

test.each([
  [100, 50, 150],
  [0, null, null],
  [300, null, 300],
])('delays of %s and %s give %s', (firstDelayS, secondDelayS, expectedDelayS) => {
  const first = createRoute({ line: EASTWARD_LINE, trafficDelayS: firstDelayS });

  expect(joinSections(first, createSecondSection(90, { trafficDelayS: secondDelayS })).trafficDelayS).toBe(
    expectedDelayS,
  );
});
