import type { MenuCategory, MenuItem } from '@/domain/schemas/menu';
import { createSearchMatcher, normalizeSearchText } from '@/domain/search';

export type MenuRow =
  | { type: 'header'; key: string; categoryName: string }
  | { type: 'item'; key: string; item: MenuItem; isLastInCategory: boolean };

/** Flattens `categories` to one header row each, followed by its item rows. */
export function listMenuRows(categories: MenuCategory[]): MenuRow[] {
  return categories.flatMap(({ id, name, items }): MenuRow[] => [
    { type: 'header', key: `header/${id}`, categoryName: name },
    ...items.map((item, index): MenuRow => ({
      type: 'item',
      key: item.id,
      item,
      isLastInCategory: index === items.length - 1,
    })),
  ]);
}

export function removeEmptyCategories(categories: MenuCategory[]): MenuCategory[] {
  return categories.filter(({ items }) => items.length > 0);
}

/** Returns a search over item names, descriptions and category names, which it normalizes once. */
export function createMenuSearch(categories: MenuCategory[]): (query: string) => MenuCategory[] {
  const searchIndex = categories.map((category) => ({
    category,
    entries: category.items.map((item) => ({
      item,
      text: normalizeSearchText(`${item.name} ${item.description} ${category.name}`),
    })),
  }));

  return (query) => {
    const isMatch = createSearchMatcher(query);
    return removeEmptyCategories(
      searchIndex.map(({ category, entries }) => ({
        ...category,
        items: entries.filter(({ text }) => isMatch(text)).map(({ item }) => item),
      })),
    );
  };
}
