/** Formats an ISO 8601 time in the browser's timezone. */
export function formatClockTime(time: string): string {
  return new Date(time).toLocaleTimeString('en-US');
}
