import { createShare } from '@/domain/sharing/locationShare';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

import { formatClockTime } from '../dates';
import { formatFriendLocation, formatViewerStatus } from '../sharing';

const ROUTE = { routeId: 'route', destination: { name: 'Alder Lighthouse' } };
const NAVIGATING = { routeId: 'route', estimatedArrivalAt: new Date(4 * MINUTE_MS) };

function formatMara(positionChanges, ageMs = 0) {
  const position = {
    status: 'moving',
    at: new Date(0),
    routeId: null,
    estimatedArrivalAt: null,
    ...positionChanges,
  };
  return formatFriendLocation({ position, route: ROUTE }, 'Mara', ageMs);
}

it('gives the end of a timed share and the time left', () => {
  const viewer = { share: createShare('theo', 'mara', 'oneHour', 0), status: 'active' };
  expect(formatViewerStatus(viewer, 8 * MINUTE_MS)).toBe(`Until ${formatClockTime(HOUR_MS)} · 52 min left`);
});

it.each([
  [30 * SECOND_MS, 'Mara'],
  [2 * MINUTE_MS, 'Mara · 2 min ago'],
  [2 * MINUTE_MS + 1, 'Mara · offline'],
])('labels a position that is %i ms old as "%s"', (ageMs, expectedLabel) => {
  expect(formatMara({}, ageMs).markerLabel).toBe(expectedLabel);
});

it('gives the destination and arrival time of a friend who is navigating', () => {
  expect(formatMara(NAVIGATING)).toEqual({
    title: 'Mara is on the way',
    subtitle: `ETA ${formatClockTime(4 * MINUTE_MS)} · Alder Lighthouse`,
    markerLabel: 'Mara · 4 min',
  });
});

it('says that a friend has arrived', () => {
  expect(formatMara({ ...NAVIGATING, status: 'arrived' }).title).toBe('Mara has arrived');
});

it('ignores the route of an earlier trip', () => {
  expect(formatMara({ ...NAVIGATING, routeId: 'newRoute' }).title).toBe('Mara');
});

it('gives no arrival time for a friend who went offline while navigating', () => {
  expect(formatMara(NAVIGATING, 3 * MINUTE_MS).subtitle).toBe('Last seen 3 min ago');
});
