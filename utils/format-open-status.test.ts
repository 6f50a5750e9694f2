/** @jest-environment ./test/support/timezone-environment.ts */
import { buildDailyHours, buildRestaurant } from '@/test/support/catalog-builders';

import { describeOpenStatus } from './format-open-status';

const hours = buildDailyHours('11:00', '21:30');

const parseFridayTime = (time: string) => new Date(`2027-01-08T${time}-08:00`);

beforeAll(() => setDeviceTimezone('America/Los_Angeles'));

test.each([
  ['its closing time', hours, 'Open until 9:30 PM'],
  [
    'the end of adjoining intervals',
    [...hours, ...buildDailyHours('21:30', '01:00')],
    'Open until 1:00 AM',
  ],
  ['that it never closes', buildDailyHours('00:00', '00:00'), 'Open 24 hours'],
])('an open restaurant states %s', (_name, openHours, label) => {
  expect(
    describeOpenStatus(buildRestaurant({ hours: openHours }), parseFridayTime('12:00')),
  ).toEqual({
    isOpen: true,
    ordering: 'asap',
    label,
  });
});

test('a restaurant that opens later offers ordering ahead', () => {
  expect(describeOpenStatus(buildRestaurant({ hours }), parseFridayTime('09:00'))).toEqual({
    isOpen: false,
    ordering: 'later_today',
    label: 'Opens 11:00 AM',
    detail: 'Order ahead for later today',
  });
});

test.each([
  [[6], 'Opens tomorrow 11:00 AM'],
  [[1], 'Opens Monday 11:00 AM'],
  [[5], 'Opens next Friday 11:00 AM'],
  [[], undefined],
])('on Friday night, open days %j give the detail %j', (days: number[], detail) => {
  const restaurant = buildRestaurant({ hours: hours.filter(({ day }) => days.includes(day)) });

  expect(describeOpenStatus(restaurant, parseFridayTime('22:00'))).toEqual({
    isOpen: false,
    ordering: 'none',
    label: 'Closed for today',
    detail,
  });
});

test.each([
  ['12:00', 'later_today', 'ASAP orders paused'],
  ['21:20', 'none', 'Not taking orders right now'],
])('a paused restaurant at %s has ordering %s', (time, ordering, label) => {
  const restaurant = buildRestaurant({ hours, acceptingOrders: false });

  expect(describeOpenStatus(restaurant, parseFridayTime(time))).toMatchObject({ ordering, label });
});

test('1,000 restaurants in one timezone construct no more formatters than the first one', () => {
  const describeRestaurant = () =>
    describeOpenStatus(
      buildRestaurant({ hours, timezone: 'America/Chicago' }),
      parseFridayTime('12:00'),
    );
  const constructorSpy = jest.spyOn(Intl, 'DateTimeFormat');
  describeRestaurant();
  const initialCallCount = constructorSpy.mock.calls.length;

  Array.from({ length: 1_000 }, describeRestaurant);

  expect(initialCallCount).toBeGreaterThan(0);
  expect(constructorSpy).toHaveBeenCalledTimes(initialCallCount);
});
