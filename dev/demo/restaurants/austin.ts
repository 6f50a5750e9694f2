import type { DemoCity } from '../demo-catalog';
import { BURGER_MENU } from '../menus/american';
import { MEXICAN_MENU } from '../menus/mexican';
import { THAI_MENU } from '../menus/thai';

export const AUSTIN: DemoCity = {
  timezone: 'America/Chicago',
  taxRate: 0.0825,
  restaurants: [
    {
      name: 'Tacos El Zanate',
      cuisines: ['Mexican'],
      location: { address: '1614 E 6th St, Austin, TX 78702', lat: 30.2629, lng: -97.7262 },
      phone: '(512) 555-0121',
      photoName: 'tacos-al-pastor',
      menu: MEXICAN_MENU,
      schedule: { kind: 'fixed', openHour: 0, closeHour: 24 },
      fulfillment: { prepMinutes: 15, curbside: true },
    },
    {
      name: 'Low Water Burgers',
      cuisines: ['Burgers', 'American'],
      location: { address: '1512 S Congress Ave, Austin, TX 78704', lat: 30.2484, lng: -97.7503 },
      phone: '(512) 555-0145',
      photoName: 'cheeseburger',
      menu: BURGER_MENU,
      schedule: { kind: 'extended', openHour: 11, closeHour: 23 },
      fulfillment: {
        prepMinutes: 15,
        curbside: true,
        deliveryRadiusMi: 5,
        deliveryFeeCents: 349,
        minOrderCents: 1500,
      },
    },
    {
      name: 'Sabai Porch',
      cuisines: ['Thai', 'Noodles'],
      location: { address: '2908 Guadalupe St, Austin, TX 78705', lat: 30.2953, lng: -97.7424 },
      phone: '(512) 555-0173',
      photoName: 'green-curry',
      menu: THAI_MENU,
      schedule: { kind: 'extended', openHour: 11, closeHour: 21.5 },
      fulfillment: { prepMinutes: 20, curbside: true },
    },
  ],
};
