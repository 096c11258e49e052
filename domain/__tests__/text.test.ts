import { createTextSchema, normalizeSearchText } from '../text';

describe('createTextSchema', () => {
  const schema = createTextSchema(2, 3);

  test('trims before it counts', () => {
    expect(schema.safeParse(' a ').success).toBe(false);
  });

  test('counts a surrogate pair as one character', () => {
    expect(schema.parse('𠮷𠮷𠮷')).toBe('𠮷𠮷𠮷');
  });

  test('composes a letter and its combining accent', () => {
    expect(schema.parse('Zoe\u0308')).toBe('Zoë');
  });

  test('rejects text over the maximum', () => {
    expect(schema.safeParse('abcd').success).toBe(false);
  });
});

test.each([
  ['  Café  de PARIS ', 'cafe de paris'],
  ['ＭＡＲＡ', 'mara'],
  ['健二', '健二'],
  ['Søren’s Straße', "soren's strasse"],
])('normalizeSearchText folds %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
