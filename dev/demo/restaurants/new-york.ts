import type { DemoCity } from '../demo-catalog';
import { BAKERY_MENU } from '../menus/bakery';
import { CHINESE_MENU } from '../menus/chinese';
import { INDIAN_MENU } from '../menus/indian';
import { NEW_YORK_PIZZA_MENU } from '../menus/pizza';

export const NEW_YORK: DemoCity = {
  timezone: 'America/New_York',
  taxRate: 0.08875,
  restaurants: [
    {
      name: 'Fire Escape Pizza',
      cuisines: ['Pizza'],
      location: { address: '268 8th Ave, New York, NY 10011', lat: 40.7452, lng: -73.9982 },
      phone: '(212) 555-0114',
      photoName: 'pepperoni-pizza',
      menu: NEW_YORK_PIZZA_MENU,
      schedule: { kind: 'fixed', openHour: 0, closeHour: 24 },
      fulfillment: {
        prepMinutes: 20,
        deliveryRadiusMi: 2,
        deliveryFeeCents: 299,
        minOrderCents: 2000,
      },
    },
    {
      name: 'Paper Lantern Dumplings',
      cuisines: ['Chinese'],
      location: { address: '71 Mott St, New York, NY 10013', lat: 40.7163, lng: -73.9983 },
      phone: '(212) 555-0168',
      photoName: 'soup-dumplings',
      menu: CHINESE_MENU,
      schedule: { kind: 'extended', openHour: 10, closeHour: 22.5 },
      fulfillment: { prepMinutes: 15 },
    },
    {
      name: 'Monsoon Local',
      cuisines: ['Indian'],
      location: { address: '118 Lexington Ave, New York, NY 10016', lat: 40.7426, lng: -73.9827 },
      phone: '(212) 555-0131',
      photoName: 'butter-chicken',
      menu: INDIAN_MENU,
      schedule: { kind: 'extended', openHour: 11.5, closeHour: 23 },
      fulfillment: {
        prepMinutes: 25,
        deliveryRadiusMi: 2,
        deliveryFeeCents: 399,
        minOrderCents: 2000,
      },
    },
    {
      name: 'Early Edition Bakery',
      cuisines: ['Bakery', 'Coffee'],
      location: { address: '305 Bleecker St, New York, NY 10014', lat: 40.7326, lng: -74.0038 },
      phone: '(212) 555-0152',
      photoName: 'cardamom-bun',
      menu: BAKERY_MENU,
      schedule: { kind: 'fixed', openHour: 7, closeHour: 18 },
      fulfillment: { prepMinutes: 10 },
    },
  ],
};
