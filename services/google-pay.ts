import { GOOGLE_PAY_PMI, PaymentRequest } from '@google/react-native-make-payment';
import type {
  GooglePayPaymentData,
  GooglePayPaymentMethod,
} from '@google/react-native-make-payment';
import { Platform } from 'react-native';

import type { GooglePayConfig } from '@/types/google-pay';

export function listAllowedPaymentMethods(config: GooglePayConfig): GooglePayPaymentMethod[] {
  return [
    {
      type: 'CARD',
      parameters: {
        allowedAuthMethods: ['PAN_ONLY', 'CRYPTOGRAM_3DS'],
        allowedCardNetworks: ['AMEX', 'DISCOVER', 'MASTERCARD', 'VISA'],
      },
      tokenizationSpecification: { type: 'PAYMENT_GATEWAY', parameters: config },
    },
  ];
}

function createPaymentRequest(config: GooglePayConfig, totalCents: number): PaymentRequest {
  const totalPrice = (totalCents / 100).toFixed(2);
  const data = {
    apiVersion: 2,
    apiVersionMinor: 0,
    allowedPaymentMethods: listAllowedPaymentMethods(config),
    merchantInfo: { merchantName: 'Takewell' },
    transactionInfo: {
      totalPriceStatus: 'FINAL',
      totalPrice,
      currencyCode: 'USD',
      countryCode: 'US',
    },
  };
  return new PaymentRequest([{ supportedMethods: GOOGLE_PAY_PMI, data }], {
    total: { amount: { currency: 'USD', value: totalPrice } },
  });
}

export async function canPayWithGooglePay(config: GooglePayConfig): Promise<boolean> {
  return Platform.OS === 'android' && createPaymentRequest(config, 0).canMakePayment();
}

/** Opens the Google Pay sheet. Returns the payment token, or null when the diner cancels. */
export async function requestGooglePayToken(
  config: GooglePayConfig,
  totalCents: number,
): Promise<string | null> {
  const paymentRequest = createPaymentRequest(config, totalCents);
  // The native module resolves null on cancellation, which the package's type omits.
  const paymentData: GooglePayPaymentData | null = await paymentRequest.show();
  if (!paymentData) return null;

  const token = paymentData.paymentMethodData.tokenizationData?.token;
  if (!token) throw new Error('Google Pay returned no paymentMethodData.tokenizationData.token');
  return token;
}
