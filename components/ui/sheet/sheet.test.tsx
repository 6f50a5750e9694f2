import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, renderAsync, screen, userEvent } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { Platform } from 'react-native';

import { Text } from '@/components/ui/text';
import { UiProvider } from '@/components/ui/ui-provider';
import { pressHardwareBack } from '@/test/screens/support/device';

import { Sheet } from './sheet';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

async function renderSheet(props: Partial<ComponentProps<typeof Sheet>> = {}) {
  const onClose = jest.fn();
  await renderAsync(
    <NavigationContainer ref={navigationRef}>
      <UiProvider>
        <Stack.Navigator>
          <Stack.Screen name="Checkout">
            {() => (
              <>
                <Text>Deliver to</Text>
                <Sheet isOpen title="Edit address" onClose={onClose} {...props} />
              </>
            )}
          </Stack.Screen>
          <Stack.Screen name="Help">{() => null}</Stack.Screen>
        </Stack.Navigator>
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

test('closes on the escape gesture of VoiceOver', async () => {
  const onClose = await renderSheet();

  fireEvent(screen.getByLabelText('Edit address'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('closes as soon as a swipe starts the closing animation', async () => {
  const onClose = await renderSheet();

  fireEvent(screen.getByLabelText('Edit address'), 'animate', 0, -1);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('closes when another screen opens', async () => {
  const onClose = await renderSheet();

  await act(async () => navigationRef.navigate('Help'));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('exposes only the top sheet to a screen reader', async () => {
  await renderSheet({ hasUnsavedInput: true });

  await requestClose();

  expect(screen.getByRole('heading')).toHaveTextContent('Discard your changes?');
  expect(screen.queryByText('Deliver to')).toBeNull();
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
