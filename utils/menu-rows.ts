import type { MenuCategory, MenuItem } from '@/domain/schemas/menu';
import { createSearchMatcher, normalizeSearchText } from '@/domain/search';

interface ItemRow {
  type: 'item';
  key: string;
  item: MenuItem;
}

export type MenuRow = ItemRow | { type: 'header' | 'footer'; key: string; categoryName: string };

/** A category with at least one item. Its rows keep their identity across searches. */
export interface MenuSection {
  id: string;
  name: string;
  headerRow: MenuRow;
  itemRows: ItemRow[];
  footerRow: MenuRow;
}

export function buildMenuSections(menu: MenuCategory[]): MenuSection[] {
  return menu
    .filter(({ items }) => items.length > 0)
    .map(({ id, name, items }) => ({
      id,
      name,
      headerRow: { type: 'header', key: `header/${id}`, categoryName: name },
      itemRows: items.map((item) => ({ type: 'item', key: item.id, item })),
      footerRow: { type: 'footer', key: `footer/${id}`, categoryName: name },
    }));
}

export function listMenuRows(sections: MenuSection[]): MenuRow[] {
  return sections.flatMap(({ headerRow, itemRows, footerRow }) =>
    itemRows.length > 0 ? [headerRow, ...itemRows, footerRow] : [],
  );
}

/** Returns a search over item names, descriptions and category names, which it normalizes once. */
export function createMenuSearch(sections: MenuSection[]): (query: string) => MenuRow[] {
  const searchIndex = sections.map((section) => ({
    section,
    entries: section.itemRows.map((row) => ({
      row,
      text: normalizeSearchText(`${row.item.name} ${row.item.description} ${section.name}`),
    })),
  }));

  return (query) => {
    const isMatch = createSearchMatcher(query);
    return listMenuRows(
      searchIndex.map(({ section, entries }) => ({
        ...section,
        itemRows: entries.filter(({ text }) => isMatch(text)).map(({ row }) => row),
      })),
    );
  };
}
