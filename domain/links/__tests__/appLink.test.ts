import { createDirectPlan } from '@/domain/routing/routePlan';
import { createRoutePlan } from '@/tests/support/routes';

import { formatLink, hasLinkTarget, parseLink } from '../appLink';

test('a location link in the released format is parsed', () => {
  expect(parseLink('flockway://location?to=43.7_-7.4&name=Caf%C3%A9+%C3%89lan')).toEqual({
    kind: 'location',
    place: { lat: 43.7, lon: -7.4, name: 'Café Élan' },
  });
});

test.each([
  ['an unknown kind', 'flockway://payment?id=1'],
  ['a latitude beyond the pole', 'flockway://location?to=91_7&name=Pole'],
  ['an empty longitude', 'flockway://location?to=43_&name=Harbour'],
  ['a missing name', 'flockway://location?to=43_7'],
  ['an id with a path separator', 'flockway://post?id=a%2Fcomments%2Fb'],
  ['another scheme', 'otherapp://post?id=1'],
])('a link with %s is refused', (_description, url) => {
  expect(() => parseLink(url)).toThrow('chats/LINK_INVALID');
});

test('a route link that is truncated before its last via point is refused', () => {
  const viaPoints = [1, 2].map((lat) => ({ lat, lon: 7, headingDeg: 90 }));
  const plan = { ...createDirectPlan({ lat: 3, lon: 7, name: 'Marina' }, 'moto'), viaPoints };
  const url = formatLink({ kind: 'route', plan });

  expect(() => parseLink(url.slice(0, url.lastIndexOf('&via=')))).toThrow('chats/LINK_INVALID');
});

test.each(['flockway://', 'flockway:///', 'exp+flockway://expo-development-client/?url=x'])(
  '%s only launches the app',
  (url) => {
    expect(hasLinkTarget(url)).toBe(false);
  },
);

test('a route link preserves isRecorded of each via point', () => {
  const viaPoints = [
    { lat: 43.73, lon: 7.41, headingDeg: null },
    { lat: 43.74, lon: 7.42, headingDeg: 90, isRecorded: true },
  ];

  const link = parseLink(formatLink({ kind: 'route', plan: { ...createRoutePlan(), viaPoints } }));

  expect(link.plan.viaPoints).toEqual(viaPoints);
});
