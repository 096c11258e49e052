import { formatAge } from '../dates';

const NOW_MS = new Date('2027-01-19T12:00').getTime();

test.each([
  ['2027-01-19T12:00:05', 'now'],
  ['2027-01-19T11:56', '4 min ago'],
  ['2027-01-19T09:30', '2 h ago'],
  ['2027-01-18T08:00', 'Yesterday'],
  ['2027-01-14T08:00', 'Thursday'],
  ['2027-01-02T08:00', '2 Jan'],
  ['2026-12-28T08:00', '28 Dec 2026'],
])('the age of %s is %j', (localTime, expected) => {
  expect(formatAge(new Date(localTime), NOW_MS)).toBe(expected);
});
