import { GooglePayButton } from '@google/react-native-make-payment';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { createGooglePay } from './google-pay';

// Registers the Kotlin modules, which exist only on Android, under the source that Metro bundles.
jest.mock('@google/react-native-make-payment', () => {
  const reactNative = jest.requireActual('react-native');
  if (reactNative.Platform.OS === 'android') {
    Object.assign(reactNative.NativeModules, {
      MakePaymentModule: { isReadyToPay: jest.fn(), loadPaymentData: jest.fn() },
      GooglePayButtonConstantsModule: {
        loadConstants: () => ({ Themes: { Dark: 1, Light: 2 }, Types: { Order: 5 } }),
      },
    });
  }
  return jest.requireActual('@google/react-native-make-payment/src');
});

const CONFIG = { gateway: 'example', gatewayMerchantId: 'merchant-1' };
const googlePay = createGooglePay(CONFIG);
const nativeModule = NativeModules.MakePaymentModule;

/** Presses Google's button, and returns the callbacks after the sheet has closed. */
async function completeSheet(loadPaymentData: () => Promise<unknown>, totalCents = 2480) {
  nativeModule.loadPaymentData.mockImplementation(loadPaymentData);
  const callbacks = { onToken: jest.fn(), onError: jest.fn() };
  render(<googlePay.Button totalCents={totalCents} {...callbacks} />);
  // The role and the label belong to the native view, which Jest does not render.
  const getButton = () => screen.UNSAFE_getByType(GooglePayButton);
  fireEvent.press(getButton());
  await waitFor(() => expect(getButton().props.disabled).toBe(false));
  return callbacks;
}

if (Platform.OS === 'ios') {
  test('reports that iOS cannot pay', async () => {
    expect(await googlePay.canPay()).toBe(false);
  });
} else {
  test.each([true, false])('reports the readiness %s of the device', async (isReady) => {
    nativeModule.isReadyToPay.mockResolvedValue(isReady);

    expect(await googlePay.canPay()).toBe(isReady);
  });

  test.each([
    [2480, '24.80'],
    [5, '0.05'],
    [123456, '1234.56'],
  ])('requests %d cents as "%s" for the configured gateway', async (totalCents, totalPrice) => {
    await completeSheet(async () => null, totalCents);

    expect(nativeModule.loadPaymentData.mock.lastCall[0]).toMatchObject({
      apiVersion: 2,
      transactionInfo: { totalPrice, totalPriceStatus: 'FINAL', currencyCode: 'USD' },
      allowedPaymentMethods: [
        { tokenizationSpecification: { type: 'PAYMENT_GATEWAY', parameters: CONFIG } },
      ],
    });
  });

  test('passes on the token of an authorized payment', async () => {
    const { onToken } = await completeSheet(async () => ({
      paymentMethodData: { tokenizationData: { type: 'PAYMENT_GATEWAY', token: 'token-1' } },
    }));

    expect(onToken.mock.calls).toEqual([['token-1']]);
  });

  test('opens one sheet for the touch and the native click of one tap', () => {
    nativeModule.loadPaymentData.mockReset().mockReturnValue(new Promise(() => undefined));
    render(<googlePay.Button totalCents={2480} onToken={jest.fn()} onError={jest.fn()} />);
    const { onPress } = screen.UNSAFE_getByType(GooglePayButton).props;

    act(() => {
      onPress();
      onPress();
    });

    expect(nativeModule.loadPaymentData).toHaveBeenCalledTimes(1);
  });

  test('treats a cancelled sheet as neither a payment nor an error', async () => {
    const { onToken, onError } = await completeSheet(async () => null);

    expect(onToken).not.toHaveBeenCalled();
    expect(onError).not.toHaveBeenCalled();
  });

  test.each([
    ['a failed sheet', () => Promise.reject(new Error('8'))],
    ['a result with no token', async () => ({ paymentMethodData: {} })],
  ])('reports %s as an error', async (_title, loadPaymentData) => {
    const { onToken, onError } = await completeSheet(loadPaymentData);

    expect(onError).toHaveBeenCalledTimes(1);
    expect(onToken).not.toHaveBeenCalled();
  });
}
