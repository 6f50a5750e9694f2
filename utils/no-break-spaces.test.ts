import { insertNoBreakSpaces } from './no-break-spaces';

test.each([
  ['1820 SW 6th Ave · 0.3 mi', '1820 SW 6th Ave · 0.3\u00A0mi'],
  ['in 1 hr 27 min', 'in 1\u00A0hr 27\u00A0min'],
  ['7 AM to 11:30 PM', '7\u00A0AM to 11:30\u00A0PM'],
  ['American Express ···· 0005', 'American Express ····\u00A00005'],
])('inserts no-break spaces in "%s"', (text, expected) => {
  expect(insertNoBreakSpaces(text)).toBe(expected);
});

test('ignores a word that has a unit as its prefix', () => {
  expect(insertNoBreakSpaces('2 milkshakes')).toBe('2 milkshakes');
});
