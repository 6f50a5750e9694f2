import { setImmediate } from 'node:timers/promises';
import { processConcurrently } from './concurrency';

const ITEMS = [1, 2, 3, 4, 5];

test('keeps at most `concurrency` calls pending', () => {
  const processItem = jest.fn(() => new Promise(() => undefined));

  void processConcurrently(ITEMS, 2, processItem);

  expect(processItem.mock.calls).toEqual([[1], [2]]);
});

test('starts no further item after a call rejects', async () => {
  const processItem = jest.fn().mockRejectedValueOnce(new Error('Item 1 failed'));

  await expect(processConcurrently(ITEMS, 2, processItem)).rejects.toThrow('Item 1 failed');
  await setImmediate();

  expect(processItem.mock.calls).toEqual([[1], [2]]);
});
