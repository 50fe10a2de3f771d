import {matchesSearchText, normalizeSearchText} from './searchText';

it.each([
  ['Müller', 'MUELLER'],
  ['Müller', 'muller'],
  ['Straße', 'STRASSE'],
  ['Łódź', 'lodz'],
  ['Århus', 'Aarhus'],
  ['Ερμού', 'Ermou'],
  ['София', 'Sofiya'],
])('normalises %s and %s to the same text', (left, right) => {
  expect(normalizeSearchText(left)).toBe(normalizeSearchText(right));
});

it('matches parts of words in any order', () => {
  expect(matchesSearchText('Müllerstraße 12, Berlin', 'berl muell')).toBe(true);
});

it('does not match when one word is missing', () => {
  expect(matchesSearchText('Müllerstraße 12, Berlin', 'müller hamburg')).toBe(false);
});
