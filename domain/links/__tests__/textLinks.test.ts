import { splitTextAtUrls } from '../textLinks';

test.each([
  ['before a full stop', 'See ', 'https://example.com/a?b=1', '.'],
  ['in parentheses', 'Tickets (', 'https://example.com/ferry', ')'],
  ['that contains parentheses', 'See ', 'https://example.com/wiki/Alder_(river)', ', then call'],
  ['before CJK punctuation', '時刻表は', 'https://example.com/ferry', '。見てね'],
  ['of the app', 'Open ', 'flockway://post?id=1', ' now'],
])('a URL %s is separated from its sentence', (_description, prefix, url, suffix) => {
  expect(splitTextAtUrls(prefix + url + suffix)).toEqual([
    { text: prefix, isUrl: false },
    { text: url, isUrl: true },
    { text: suffix, isUrl: false },
  ]);
});

test('a URL with another scheme is plain text', () => {
  expect(splitTextAtUrls('intent://scan')).toEqual([{ text: 'intent://scan', isUrl: false }]);
});
