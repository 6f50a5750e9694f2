import type { MenuCategory, MenuItem, OptionGroup } from '@/domain/schemas/menu';

import { getDemoId } from './demo-id';
import { getPhotoUrl } from './photos';
import type { PhotoName } from './photos';

interface DemoOptionGroup extends Pick<OptionGroup, 'name' | 'minPick' | 'maxPick'> {
  /** Keyed by option name, in display order. */
  priceDeltaCents: Record<string, number>;
  soldOutOptionName?: string;
}

interface ItemDetails {
  description: string;
  optionGroups?: DemoOptionGroup[];
  isSoldOut?: boolean;
}

export function defineItem(
  name: string,
  priceCents: number,
  photoName: PhotoName,
  details: ItemDetails,
) {
  return { name, priceCents, photoName, ...details };
}

type DemoItem = ReturnType<typeof defineItem>;

/** Keyed by category name, in display order. */
export type DemoMenu = Record<string, DemoItem[]>;

function buildOptionGroup(itemId: string, group: DemoOptionGroup): OptionGroup {
  const { priceDeltaCents, soldOutOptionName, ...fields } = group;
  return {
    ...fields,
    id: getDemoId(itemId, group.name),
    options: Object.entries(priceDeltaCents).map(([name, deltaCents]) => ({
      id: getDemoId(itemId, group.name, name),
      name,
      priceDeltaCents: deltaCents,
      available: name !== soldOutOptionName,
    })),
  };
}

function buildItem(restaurantName: string, item: DemoItem, consoleUrl: string): MenuItem {
  const { photoName, optionGroups = [], isSoldOut, ...fields } = item;
  const id = getDemoId(restaurantName, item.name);
  return {
    ...fields,
    id,
    photoUrl: getPhotoUrl(consoleUrl, photoName),
    available: !isSoldOut,
    optionGroups: optionGroups.map((group) => buildOptionGroup(id, group)),
  };
}

export function buildMenu(
  restaurantName: string,
  menu: DemoMenu,
  consoleUrl: string,
): MenuCategory[] {
  return Object.entries(menu).map(([name, items], index) => ({
    id: getDemoId(restaurantName, 'categories', name),
    name,
    sort: index,
    items: items.map((item) => buildItem(restaurantName, item, consoleUrl)),
  }));
}
