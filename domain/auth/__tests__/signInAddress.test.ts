import { formatSignInAddress, parseSignInAddress } from '../signInAddress';

test.each([
  ['international format with spaces', '+33 6 12 34 56 78'],
  ['national format with dashes', '06-12-34-56-78'],
  ['an exit code', '0033 612345678'],
  ['a bracketed trunk prefix', '+33 (0)6 12 34 56 78'],
  ['full-width digits', '０６１２３４５６７８'],
  ['direction marks from a contacts app', '\u202a+33 6 12 34 56 78\u202c'],
])('a phone number typed with %s becomes E.164', (_description, text) => {
  expect(parseSignInAddress('phone', text, 'FR')).toEqual({ channel: 'phone', value: '+33612345678' });
});

test('a national number is rejected when the region is unknown', () => {
  expect(parseSignInAddress('phone', '0612345678', null)).toBeNull();
});

test('an incomplete phone number is rejected', () => {
  expect(parseSignInAddress('phone', '+33 6 12', 'FR')).toBeNull();
});

test('an e-mail address is trimmed and lower-cased', () => {
  expect(parseSignInAddress('email', ' Mara@Example.COM ', null)?.value).toBe('mara@example.com');
});

test.each(['mara', 'a@example.com, b@example.com', 'a@example.com\nBcc: b@example.com'])(
  '%j is not an e-mail address',
  (text) => {
    expect(parseSignInAddress('email', text, null)).toBeNull();
  },
);

test('a phone number is displayed in international format', () => {
  expect(formatSignInAddress({ channel: 'phone', value: '+33612345678' })).toBe('+33 6 12 34 56 78');
});
