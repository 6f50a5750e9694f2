/** @jest-environment ./test/support/timezone-environment.ts */
import { formatDate, formatTime } from './format-time';

const PACIFIC = 'America/Los_Angeles';

beforeAll(() => setDeviceTimezone(PACIFIC));

describe('formatTime', () => {
  test("omits the zone label in the device's timezone", () => {
    expect(formatTime(new Date('2027-01-09T05:30Z'), PACIFIC)).toBe('9:30 PM');
  });

  test('labels a time in another timezone', () => {
    expect(formatTime(new Date('2027-01-09T05:30Z'), 'America/New_York')).toBe('12:30 AM EST');
  });

  test('labels both occurrences of a repeated local time', () => {
    expect(formatTime(new Date('2027-11-07T08:30Z'), PACIFIC)).toBe('1:30 AM PDT');
    expect(formatTime(new Date('2027-11-07T09:30Z'), PACIFIC)).toBe('1:30 AM PST');
  });

  test("shows a time that the device's clock skips", () => {
    expect(formatTime(new Date('2027-03-14T12:30Z'), 'Pacific/Honolulu')).toBe('2:30 AM HST');
  });
});

test.each([
  ['2027-01-09T07:59Z', 'Today'],
  ['2027-01-08T07:59Z', 'Yesterday'],
  ['2027-01-03T20:00Z', 'Jan 3'],
  ['2027-01-01T07:59Z', 'Dec 31, 2026'],
])("formatDate shows %s as %s in the restaurant's timezone", (date, expected) => {
  expect(formatDate(new Date(date), PACIFIC, new Date('2027-01-08T20:00Z'))).toBe(expected);
});
