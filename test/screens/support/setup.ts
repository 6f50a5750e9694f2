import './native-mocks';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

// The first call of a function waits for the emulator to start its process.
configure({ asyncUtilTimeout: 40_000 });

/** Logged when a stream that the emulator corrupted ends, which can be during a later test. */
const CORRUPT_STREAM_PATTERN = /Received message larger than max|Using maximum backoff delay/;

const consoleError = jest.spyOn(console, 'error');

beforeEach(async () => {
  // Emulator responses update state at any time, not only inside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

afterEach(() => {
  const messages = consoleError.mock.calls.map((call) => call.join(' '));
  expect(messages.filter((message) => !CORRUPT_STREAM_PATTERN.test(message))).toEqual([]);
});
