import { NavigationContainer } from '@react-navigation/native';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { Platform } from 'react-native';

import { pressHardwareBack } from '@/test/screens/support/device';

import { Sheet } from './sheet';
import { UiProvider } from './ui-provider';

async function renderSheet(props: Partial<ComponentProps<typeof Sheet>> = {}) {
  const onClose = jest.fn();
  await renderAsync(
    <NavigationContainer>
      <UiProvider>
        <Sheet isOpen title="Edit address" onClose={onClose} {...props} />
      </UiProvider>
    </NavigationContainer>,
  );
  return onClose;
}

/** Uses the back button on Android, and the close button on iOS. */
async function requestClose() {
  if (Platform.OS === 'android') pressHardwareBack();
  else await userEvent.press(screen.getByRole('button', { name: 'Close' }));
}

test('closes on request', async () => {
  const onClose = await renderSheet();

  await requestClose();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('stays open while it is busy', async () => {
  const onClose = await renderSheet({ isBusy: true });

  await requestClose();

  expect(onClose).not.toHaveBeenCalled();
});

test('with unsaved input, closes only after the diner chooses Discard', async () => {
  const onClose = await renderSheet({ hasUnsavedInput: true });
  await requestClose();
  expect(onClose).not.toHaveBeenCalled();

  await userEvent.press(screen.getByRole('button', { name: 'Discard' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('the back button closes only the top sheet', async () => {
    const onClose = await renderSheet({ hasUnsavedInput: true });
    pressHardwareBack();
    const prompt = screen.getByRole('heading', { name: 'Discard your changes?' });

    pressHardwareBack();

    expect(prompt).not.toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
}
