import { randomUUID } from 'node:crypto';

import { createCartLine } from '@/domain/cart';
import type { NamedCartLine } from '@/domain/schemas/cart';
import type { MenuCategory, MenuItem, MenuOption, OptionGroup } from '@/domain/schemas/menu';
import type { HoursInterval, Restaurant } from '@/domain/schemas/restaurant';

/** The same interval on all seven days. */
export function buildDailyHours(open: string, close: string): HoursInterval[] {
  return Array.from({ length: 7 }, (_value, day) => ({ day, open, close }));
}

/** Near ZIP 97201, open 24 hours, with 9% tax, no minimum and pickup only. */
export function buildRestaurant(overrides: Partial<Restaurant> = {}): Restaurant {
  return {
    id: randomUUID(),
    name: 'Test Kitchen',
    cuisines: ['Thai'],
    lat: 45.5118,
    lng: -122.6843,
    address: '1820 SW Park Ave, Portland, OR 97201',
    timezone: 'America/Los_Angeles',
    hours: buildDailyHours('00:00', '00:00'),
    pickup: true,
    curbside: false,
    delivery: false,
    minOrderCents: 0,
    prepMinutes: 20,
    taxRate: 0.09,
    phone: '+15035550142',
    acceptingOrders: true,
    ...overrides,
  };
}

export function buildMenuCategory(overrides: Partial<MenuCategory> = {}): MenuCategory {
  return { id: randomUUID(), name: 'Mains', sort: 0, items: [buildMenuItem()], ...overrides };
}

/** Costs $10.00 and has no options. */
export function buildMenuItem(overrides: Partial<MenuItem> = {}): MenuItem {
  return {
    id: randomUUID(),
    name: 'Pad Thai',
    description: 'Rice noodles with tamarind, egg and peanuts.',
    priceCents: 1000,
    available: true,
    optionGroups: [],
    ...overrides,
  };
}

/** Requires exactly one pick. */
export function buildOptionGroup(overrides: Partial<OptionGroup> = {}): OptionGroup {
  return {
    id: randomUUID(),
    name: 'Protein',
    minPick: 1,
    maxPick: 1,
    options: [buildMenuOption(), buildMenuOption({ name: 'Shrimp', priceDeltaCents: 300 })],
    ...overrides,
  };
}

export function buildMenuOption(overrides: Partial<MenuOption> = {}): MenuOption {
  return { id: randomUUID(), name: 'Tofu', priceDeltaCents: 0, available: true, ...overrides };
}

/** One unit of `item`, named and priced from `item` and `overrides.optionIds`. */
export function buildCartLine(
  item: MenuItem = buildMenuItem(),
  overrides: Partial<NamedCartLine> = {},
): NamedCartLine {
  const selection = { optionIds: overrides.optionIds ?? [], qty: 1, note: '' };
  return { ...createCartLine(item, selection), ...overrides };
}
