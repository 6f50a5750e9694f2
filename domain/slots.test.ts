import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';

import { buildDailyHours, buildRestaurant } from '@/test/support/catalog-builders';

import { isRestaurantOpen } from './hours';
import { getAcceptanceDeadline, getTimeRejectionReason, listTimeSlots } from './slots';

fc.configureGlobal({ seed: 97201, numRuns: 200 });

const restaurant = buildRestaurant({ hours: buildDailyHours('11:00', '21:00'), prepMinutes: 20 });

const parsePacificTime = (time: string) => new Date(`2027-01-08T${time}-08:00`);

describe('listTimeSlots', () => {
  const timeArbitrary = fc
    .nat(287)
    .map((index) => new Date(index * 5 * 60_000).toISOString().slice(11, 16));
  const scheduleArbitrary = fc.record({
    hours: fc.array(fc.record({ day: fc.nat(6), open: timeArbitrary, close: timeArbitrary }), {
      minLength: 7,
    }),
    timezone: fc.constantFrom('America/New_York', 'America/Anchorage', 'Pacific/Guam'),
    prepMinutes: fc.nat(90),
  });
  /** Within three days after an ordinary date or the eve of a DST transition. */
  const nowArbitrary = fc
    .tuple(fc.constantFrom('2027-01-06', '2027-03-13', '2027-11-06'), fc.nat(3 * 86_400))
    .map(([date, offsetSeconds]) => new Date(Date.parse(date) + offsetSeconds * 1_000));

  test('slots are the quarter hours of today, past the lead time, while open or at closing', () => {
    fc.assert(
      fc.property(scheduleArbitrary, nowArbitrary, (schedule, now) => {
        const { format } = new Intl.DateTimeFormat('en-US', { timeZone: schedule.timezone });
        const hourStartMs = new Date(now).setUTCMinutes(0, 0, 0);
        const expectedSlots = Array.from({ length: 26 * 4 }, (_value, index) =>
          addMinutes(hourStartMs, index * 15),
        )
          .filter((slot) => slot >= addMinutes(now, schedule.prepMinutes))
          .filter((slot) => format(slot) === format(now))
          .filter((slot) =>
            [slot, addMinutes(slot, -1)].some((time) => isRestaurantOpen(schedule, time)),
          );

        expect(listTimeSlots(schedule, now)).toEqual(expectedSlots);
      }),
    );
  });

  test('the server accepts the first offered slot for two more minutes', () => {
    fc.assert(
      fc.property(scheduleArbitrary, nowArbitrary, (schedule, now) => {
        const [slot] = listTimeSlots(schedule, now);
        fc.pre(slot !== undefined);

        expect(
          getTimeRejectionReason(buildRestaurant(schedule), slot, addMinutes(now, 2)),
        ).toBeUndefined();
      }),
    );
  });
});

describe('getTimeRejectionReason', () => {
  test.each([
    ['in the past', parsePacificTime('14:45'), '16:00'],
    ['one second past the grace period', parsePacificTime('12:30'), '12:12:01'],
    ['off the quarter hour', parsePacificTime('14:50'), '12:00'],
    ['after closing', parsePacificTime('21:15'), '12:00'],
    ['tomorrow', new Date('2027-01-09T12:00-08:00'), '12:00'],
  ])('rejects a slot %s', (_name, slot, time) => {
    expect(getTimeRejectionReason(restaurant, slot, parsePacificTime(time))).toBe(
      'slot_unavailable',
    );
  });

  test.each([
    ['20:59', undefined],
    ['21:01', 'restaurant_closed'],
  ])('ASAP at %s returns %s', (time, expectedReason) => {
    expect(getTimeRejectionReason(restaurant, undefined, parsePacificTime(time))).toBe(
      expectedReason,
    );
  });

  test('pausing orders removes ASAP and keeps the slots', () => {
    const paused = { ...restaurant, acceptingOrders: false };
    const now = parsePacificTime('12:00');

    expect(getTimeRejectionReason(paused, undefined, now)).toBe('not_accepting_orders');
    expect(getTimeRejectionReason(paused, parsePacificTime('13:00'), now)).toBeUndefined();
  });
});

describe('getAcceptanceDeadline', () => {
  test.each([
    ['creation, for ASAP', '12:00', undefined, '12:15'],
    ['creation, for a slot in its grace period', '12:11', '12:30', '12:26'],
    ['the start of preparation', '09:00', '12:15', '12:10'],
    ['opening, for the first slot', '09:00', '11:00', '11:15'],
  ])('is 15 minutes after %s', (_name, createdTime, slotTime, expectedTime) => {
    const deadline = getAcceptanceDeadline(restaurant, {
      createdAt: parsePacificTime(createdTime),
      scheduledFor: slotTime === undefined ? undefined : parsePacificTime(slotTime),
    });

    expect(deadline).toEqual(parsePacificTime(expectedTime));
  });
});
