import { createSearchMatcher, normalizeSearchText } from './search';

test.each([
  ['taqueria', 'Taquería Luna'],
  ['TAQUERÍA', 'Taqueria Luna'],
  ["nonna's", 'Nonna’s Table'],
  ['nonna’s', "Nonna's Table"],
  ['nonnas', 'Nonna’s Table'],
  ['pho dac biet', 'Phở Đặc Biệt'],
  ['basil and lime', 'Basil & Lime'],
  ['  thai   pad ', 'Pad Thai'],
  ['stir-fry', 'Stir Fry'],
  ['拉面', '兰州拉面'],
  ['', 'Pad Thai'],
])('%j finds %j', (query, text) => {
  expect(createSearchMatcher(query)(normalizeSearchText(text))).toBe(true);
});

test.each(['pad see', 'p*i', '[a-z]'])('%j does not find Pad Thai', (query) => {
  expect(createSearchMatcher(query)(normalizeSearchText('Pad Thai'))).toBe(false);
});
