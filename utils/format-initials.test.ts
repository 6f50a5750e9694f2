import { formatInitials } from './format-initials';

test.each([
  ['Sam Rivera', 'SR'],
  ['élodie van der berg', 'ÉB'],
  ['Ana', 'A'],
  ['🍜 李小龙', '李'],
  ['🍜', ''],
  ['', ''],
])('abbreviates "%s" to "%s"', (name, expected) => {
  expect(formatInitials(name)).toBe(expected);
});
