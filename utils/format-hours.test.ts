import { formatWeeklyHours } from './format-hours';

test.each([
  ['11:00', '21:30', '11:00 AM – 9:30 PM'],
  ['12:00', '00:00', '12:00 PM – 12:00 AM'],
  ['00:00', '00:00', 'Open 24 hours'],
  ['06:00', '06:00', '24 hours from 6:00 AM'],
])('formats %s to %s as %j', (open, close, expected) => {
  expect(formatWeeklyHours([{ day: 1, open, close }])[0]?.intervals).toEqual([expected]);
});

test('lists Sunday last, with its intervals in order', () => {
  const hours = [
    { day: 0, open: '17:00', close: '21:00' },
    { day: 0, open: '11:00', close: '14:00' },
  ];

  expect(formatWeeklyHours(hours).at(-1)).toEqual({
    day: 0,
    dayName: 'Sunday',
    intervals: ['11:00 AM – 2:00 PM', '5:00 PM – 9:00 PM'],
  });
});
