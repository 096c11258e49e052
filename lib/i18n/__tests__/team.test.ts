import { createLivePosition } from '@/dev/team/liveDocuments';

import { formatAlertLabel, formatAlertSpeech } from '../teamAlerts';
import { formatMemberDetail } from '../teamMembers';

const GAP_BEHIND = { distanceM: -770, durationS: -200, trend: 'closing' };
const NICKNAMES = ['Mara', 'Jonas', 'Inês', 'Kenji', 'Lena'];

test.each([
  ['stopped', 'Jonas stopped · 770 m back', 'Jonas has stopped.'],
  ['behind', 'Jonas fell behind · 3 min', 'Jonas is 3 minutes behind.'],
  ['offline', 'Jonas went offline · 770 m back', 'Jonas has gone offline.'],
  ['arrived', 'Jonas arrived', 'Jonas has arrived.'],
])('the %s alert has a label and a sentence', (kind, expectedLabel, expectedSpeech) => {
  const alert = { kind, userIds: ['jonas'], gap: GAP_BEHIND };

  expect(formatAlertLabel(alert, ['Jonas'], 'metric')).toBe(expectedLabel);
  expect(formatAlertSpeech(alert, ['Jonas'])).toBe(expectedSpeech);
});

test('a merged alert counts the members', () => {
  const alert = { kind: 'arrived', userIds: NICKNAMES, gap: null };

  expect(formatAlertLabel(alert, NICKNAMES, 'metric')).toBe('5 teammates arrived');
  expect(formatAlertSpeech(alert, NICKNAMES)).toBe('Mara, Jonas, Inês and 2 others have arrived.');
});

test.each([
  ['770 m behind · 3 min · catching up', { gap: GAP_BEHIND }],
  ['770 m behind · 3 min', { gap: GAP_BEHIND, status: 'stopped' }],
  ['200 m ahead · pulling away', { gap: { distanceM: 200, durationS: 20, trend: 'widening' } }],
  ['With you', { gap: { distanceM: 40 }, separationM: 40 }],
  ['4.2 km away', { gap: { distanceM: 40 }, separationM: 4200 }],
  ['Last seen 4 min ago', { status: 'offline' }],
  ['Waiting for a position', { status: 'offline', position: null }],
])('a member’s detail reads "%s"', (expectedText, fields) => {
  const member = { status: 'moving', position: createLivePosition('jonas', { at: new Date(0) }), ...fields };

  expect(formatMemberDetail(member, 'metric', 240_000)).toBe(expectedText);
});
