import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Polls `readValue` and returns its first truthy result. */
export async function waitUntil<Value>(
  readValue: () => Value | false | undefined | Promise<Value | false | undefined>,
  timeoutMs = 60_000,
): Promise<Value> {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await readValue();
    if (value) return value;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`waitUntil timed out after ${timeoutMs} ms: ${readValue.toString()}`);
}
