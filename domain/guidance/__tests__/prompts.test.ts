import { replayGuidance } from '@/dev/guidance/replayGuidance';
import { sampleLine } from '@/dev/simulated/sampleLine';
import { decodePolyline } from '@/domain/geo/polyline';
import { createBusRoute, createFixAt, createTurnRoute } from '@/tests/support/guidance';
import { createRoute } from '@/tests/support/routes';

function getPrompts(route, fixes = sampleLine(decodePolyline(route.polyline), 10)) {
  return replayGuidance(route, fixes).prompts;
}

function getPromptTexts(route, fixes?) {
  return getPrompts(route, fixes).map(({ text }) => text);
}

test('each prompt of a drive is spoken once, in order', () => {
  expect(getPromptTexts(createTurnRoute())).toEqual([
    'Drive east.',
    'In 400 metres, turn left.',
    'Turn left.',
    'You have arrived.',
  ]);
});

test('the arrival is announced once when the provider’s prompt for it is 200 m early', () => {
  const voicePrompts = [
    { remainingDistanceM: 1000, text: 'Drive east.' },
    { remainingDistanceM: 200, text: 'You have arrived.' },
  ];

  expect(getPromptTexts(createRoute({ departure: { voicePrompts } }))).toEqual([
    'Drive east.',
    'You have arrived.',
  ]);
});

test('a prompt whose distance is no longer true is skipped', () => {
  const trace = [createFixAt(500), createFixAt(850, 0, { timestampMs: 35_000 })];

  expect(getPromptTexts(createTurnRoute(), trace)).toEqual([]);
});

test('the prompt for the turn itself is spoken however late', () => {
  const trace = [createFixAt(500), createFixAt(990, 0, { timestampMs: 49_000 })];

  expect(getPromptTexts(createTurnRoute(), trace)).toEqual(['Turn left.']);
});

test('each leg of a public transport route has its prompts', () => {
  expect(getPromptTexts(createBusRoute())).toEqual([
    'Walk to Quay.',
    expect.stringMatching(/^At Quay, take bus 2 towards Harbour\. It leaves at \d/),
    'Get off at the next stop, Market.',
    'This is your stop. Get off at Market.',
    'Walk to Museum.',
    'You have arrived.',
  ]);
});

test('the warning to get off comes on leaving the stop before', () => {
  const warning = getPrompts(createBusRoute()).find(({ text }) => text.includes('next stop'));

  expect(warning.atS).toBeCloseTo(124, -1);
});
