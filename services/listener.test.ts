import type { FirestoreError, SnapshotMetadata } from 'firebase/firestore';

import { listenWithRetry } from './listener';

function startListener() {
  const subscribe = jest.fn().mockReturnValue(jest.fn());
  const onData = jest.fn();
  const onInterrupt = jest.fn();
  const unsubscribe = listenWithRetry(subscribe, () => 'data', { onData, onInterrupt });
  const getObserver = () => subscribe.mock.lastCall[1];

  return {
    subscribe,
    unsubscribe,
    onData,
    onInterrupt,
    emitSnapshot: (metadata: Partial<SnapshotMetadata>) => getObserver().next({ metadata }),
    emitError: () => getObserver().error({ code: 'internal' } as FirestoreError),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('doubles the delay before each new subscription, up to 30 seconds', () => {
  const listener = startListener();
  listener.emitSnapshot({ fromCache: false });

  const delaysMs = Array.from({ length: 7 }, () => {
    const errorTimeMs = jest.now();
    listener.emitError();
    jest.runOnlyPendingTimers();
    return jest.now() - errorTimeMs;
  });

  expect(delaysMs).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
  expect(listener.subscribe).toHaveBeenCalledTimes(8);
});

test('does not subscribe again after unsubscribing during the delay', () => {
  const listener = startListener();

  listener.emitError();
  listener.unsubscribe();
  jest.runOnlyPendingTimers();

  expect(listener.subscribe).toHaveBeenCalledTimes(1);
});

test('ignores a first snapshot from the cache', () => {
  const listener = startListener();

  listener.emitSnapshot({ fromCache: true });

  expect(listener.onData).not.toHaveBeenCalled();
  expect(listener.onInterrupt).not.toHaveBeenCalled();
});

test('reports an interruption when the server sends no snapshot within 10 seconds', () => {
  const listener = startListener();
  listener.emitSnapshot({ fromCache: true });

  jest.advanceTimersByTime(10_000);

  expect(listener.onInterrupt).toHaveBeenCalledTimes(1);
});

test('reports no interruption while a connected listener is idle', () => {
  const listener = startListener();
  listener.emitSnapshot({ fromCache: false });

  jest.runOnlyPendingTimers();

  expect(listener.onInterrupt).not.toHaveBeenCalled();
});

test('reports a cached snapshot after server data as an interruption', () => {
  const listener = startListener();

  listener.emitSnapshot({ fromCache: false });
  listener.emitSnapshot({ fromCache: true });

  expect(listener.onData).toHaveBeenCalledTimes(1);
  expect(listener.onInterrupt).toHaveBeenCalledTimes(1);
});
