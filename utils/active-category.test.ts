import { findActiveCategoryIndex } from './active-category';

/** The last two categories cannot scroll up to the header. */
const layout = { categoryOffsets: [300, 1000, 2100, 2300], maxOffset: 1900, visibleHeight: 600 };

test.each([
  ['the first category above the menu', 0, -1, 0],
  ['the category under the header', 1200, -1, 1],
  ['the category under the header after scrolling away from a selection', 700, 1, 0],
  ['the last category at the end of the list', 1900, -1, 3],
  ['a selected short category while it is visible', 1850, 2, 2],
  ['no selected short category once it is out of view', 1200, 2, 1],
])('returns %s', (_name, offset, selectedIndex, expectedIndex) => {
  expect(findActiveCategoryIndex({ ...layout, offset, selectedIndex })).toBe(expectedIndex);
});
