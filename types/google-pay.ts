import type { ComponentType } from 'react';

export interface GooglePayConfig {
  /** The processor's identifier in Google's list of gateways, such as "example". */
  gateway: string;
  gatewayMerchantId: string;
}

export interface GooglePayButtonProps {
  totalCents: number;
  /** Receives the payment token. Neither callback runs when the diner cancels the sheet. */
  onToken: (token: string) => void;
  onError: () => void;
}

export interface GooglePay {
  canPay(): Promise<boolean>;
  /**
   * Opens the payment sheet, which Google allows only from its own button, with the props that
   * were current at the press. Render it only after `canPay` resolves true.
   */
  Button: ComponentType<GooglePayButtonProps>;
}
