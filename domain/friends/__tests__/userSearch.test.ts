import { isSearchable, listSearchTerms, parsePublicId, toSearchTerm } from '../userSearch';

test.each([
  ['MARA', 'Mara'],
  ['ines', 'Inês'],
  ['Inês', 'Ines'],
  ['soren', 'Søren'],
  ['ＫＥＮＪＩ', 'Kenji'],
  ['wander', 'Maximiliane Wanderer'],
  ['  anna   lena ', 'Anna Lena'],
  ['健', '山田健二'],
  ['ｹﾝｼﾞ', 'ケンジ'],
  ['민수', '김민수'],
  ['민', '김민수'],
  ['𠮷', '𠮷田'],
  ['наташа', 'Наташа'],
])('the query "%s" finds the nickname "%s"', (query, nickname) => {
  expect(listSearchTerms(nickname)).toContain(toSearchTerm(query));
});

test('a query does not find a nickname that lacks it', () => {
  expect(listSearchTerms('Mara')).not.toContain(toSearchTerm('Maria'));
});

test.each(['', ' ', 'a', 'é ', '\u0301\u0301'])('the query "%s" is too short to search', (query) => {
  expect(isSearchable(query)).toBe(false);
});

test('a nickname of ligatures has no more terms than a nickname of 20 letters', () => {
  expect(listSearchTerms('ﷺ'.repeat(20)).length).toBeLessThanOrEqual(
    listSearchTerms('abcdefghijklmnopqrst').length,
  );
});

test.each([
  '48K27QPM',
  '48k2 7qpm',
  ' 48K2-7QPM ',
  'Add me on Flockway: ID 48K2 7QPM',
  'id: 48k27qpm',
  '#48K27QPM',
  '４８Ｋ２７ＱＰＭ',
])('"%s" is read as a public ID', (query) => {
  expect(parsePublicId(query)).toBe('48K27QPM');
});

test.each(['48K2 7QP', '48K2 7QPMM', 'Maximiliane'])('"%s" is not a public ID', (query) => {
  expect(parsePublicId(query)).toBeNull();
});
