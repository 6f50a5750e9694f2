import type { DemoCity } from '../demo-catalog';
import { BOWL_MENU } from '../menus/bowls';
import { RAMEN_MENU } from '../menus/japanese';
import { KOREAN_MENU } from '../menus/korean';

export const HONOLULU: DemoCity = {
  timezone: 'Pacific/Honolulu',
  taxRate: 0.04712,
  restaurants: [
    {
      name: 'Makai Poke Counter',
      cuisines: ['Poke', 'Salads'],
      location: { address: '675 Auahi St, Honolulu, HI 96813', lat: 21.2989, lng: -157.8606 },
      phone: '(808) 555-0117',
      photoName: 'salmon-poke-bowl',
      menu: BOWL_MENU,
      schedule: { kind: 'extended', openHour: 10, closeHour: 20 },
      fulfillment: { prepMinutes: 10, curbside: true },
    },
    {
      name: 'Trade Wind Ramen',
      cuisines: ['Japanese', 'Noodles'],
      location: { address: '1960 S King St, Honolulu, HI 96826', lat: 21.2962, lng: -157.8297 },
      phone: '(808) 555-0149',
      photoName: 'chashu-ramen',
      menu: RAMEN_MENU,
      schedule: { kind: 'fixed', openHour: 0, closeHour: 24 },
      fulfillment: { prepMinutes: 20 },
    },
    {
      name: 'Halmoni’s Kitchen',
      cuisines: ['Korean'],
      location: { address: '825 Keeaumoku St, Honolulu, HI 96814', lat: 21.2958, lng: -157.8409 },
      phone: '(808) 555-0162',
      photoName: 'korean-fried-chicken',
      menu: KOREAN_MENU,
      schedule: { kind: 'extended', openHour: 10.5, closeHour: 22 },
      fulfillment: {
        prepMinutes: 20,
        curbside: true,
        deliveryRadiusMi: 4,
        deliveryFeeCents: 499,
        minOrderCents: 2000,
      },
    },
  ],
};
