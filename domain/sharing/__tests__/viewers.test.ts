import { HOUR_MS } from '@/domain/time';

import { createShare } from '../locationShare';
import { getViewers, isSharingWith } from '../viewers';

const SHARE = createShare('theo', 'mara', 'oneHour', 0);
const STOP = { ...SHARE, active: false };

function getStatuses(ownShares, nowMs = 0) {
  return getViewers({ serverShares: [], pendingShares: [], ...ownShares }, nowMs).map(({ status }) => status);
}

it.each([
  ['oneHour', HOUR_MS],
  ['eightHours', 8 * HOUR_MS],
])('lists a share of %s until its last millisecond', (duration, durationMs) => {
  const serverShares = [createShare('theo', 'mara', duration, 0)];

  expect(getStatuses({ serverShares }, durationMs - 1)).toEqual(['active']);
  expect(getStatuses({ serverShares }, durationMs)).toEqual([]);
});

it('never expires a share that lasts until stopped', () => {
  const serverShares = [createShare('theo', 'mara', 'untilStopped', 0)];
  expect(getStatuses({ serverShares }, 10_000 * HOUR_MS)).toEqual(['active']);
});

it('lists an unacknowledged start as starting', () => {
  expect(getStatuses({ pendingShares: [SHARE] })).toEqual(['starting']);
});

it('lists an unacknowledged stop as stopping', () => {
  expect(getStatuses({ serverShares: [SHARE], pendingShares: [STOP] })).toEqual(['stopping']);
});

it('does not list an acknowledged stop', () => {
  expect(getStatuses({ serverShares: [STOP] })).toEqual([]);
});

it('does not count a viewer who is being stopped as shared with', () => {
  expect(isSharingWith([{ share: STOP, status: 'stopping' }], 'mara')).toBe(false);
});
