import { getDisplayedStatus } from '../livePosition';

test.each([
  [120_000, 'moving'],
  [120_001, 'offline'],
])('a position that is %d ms old shows as %s', (ageMs, expectedStatus) => {
  expect(getDisplayedStatus({ status: 'moving', at: new Date(0) }, ageMs)).toBe(expectedStatus);
});
