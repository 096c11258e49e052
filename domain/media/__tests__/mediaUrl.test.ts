import { isStoreUrl } from '../mediaUrl';

const BASE_URL = 'https://media.example.com/flockway';

test.each([BASE_URL, `${BASE_URL}/`])('an object is in the store at %s', (baseUrl) => {
  expect(isStoreUrl(`${BASE_URL}/theo/photo.jpg`, baseUrl)).toBe(true);
});

test.each([
  ['another host', 'https://other.example.com/flockway/theo/photo.jpg'],
  ['a bucket with the same prefix', `${BASE_URL}-other/theo/photo.jpg`],
  ['a parent directory', `${BASE_URL}/../other/photo.jpg`],
  ['an escaped parent directory', `${BASE_URL}/%2e%2e/photo.jpg`],
  ['a query', `${BASE_URL}/theo/photo.jpg?acl`],
  ['a local file', 'file:///users/theo/photo.jpg'],
])('a URL with %s is not in the store', (_description, url) => {
  expect(isStoreUrl(url, BASE_URL)).toBe(false);
});
