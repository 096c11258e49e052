import { createLivePosition } from '@/dev/team/liveDocuments';

import { isTripComplete } from '../tripCompletion';

/** `arrivalAgeMinutes` is null for a member who is still travelling. */
function createMember(isSelf, arrivalAgeMinutes) {
  const arrival =
    arrivalAgeMinutes === null ? {} : { status: 'arrived', statusDurationS: arrivalAgeMinutes * 60 };
  return { isSelf, position: createLivePosition('member', { ...arrival, at: new Date(0) }) };
}

test.each([
  ['continues for 30 minutes after the last arrival', 90, 29, false],
  ['is complete 30 minutes after the last arrival', 90, 30, true],
  ['continues while a teammate is travelling', 300, null, false],
  ['is complete 6 hours after the user’s own arrival', 360, null, true],
  ['continues while the user is travelling', null, 400, false],
])('a trip %s', (_description, ownAgeMinutes, teammateAgeMinutes, expected) => {
  expect(
    isTripComplete([createMember(true, ownAgeMinutes), createMember(false, teammateAgeMinutes)], 0),
  ).toBe(expected);
});
