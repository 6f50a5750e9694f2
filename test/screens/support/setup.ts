import './native-mocks';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

// The first call of a function waits for the emulator to start its process.
configure({ asyncUtilTimeout: 40_000 });

const consoleError = jest.spyOn(console, 'error');

beforeEach(async () => {
  // Emulator responses update state at any time, not only inside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  consoleError.mockClear();
  await AsyncStorage.clear();
});

afterEach(() => expect(consoleError).not.toHaveBeenCalled());
