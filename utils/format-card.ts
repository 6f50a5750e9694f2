import { isCardExpired } from '@/domain/card';
import type { CardDetails } from '@/domain/schemas/payment-method';

/** Returns text such as "Visa ···· 4242". */
export function formatCardName({ brand, last4 }: Pick<CardDetails, 'brand' | 'last4'>): string {
  return `${brand} ···· ${last4}`;
}

/** Returns "Expires 08/29", or "Expired 08/29" after that month. */
export function formatCardExpiry(card: CardDetails, now: Date): string {
  const month = String(card.expMonth).padStart(2, '0');
  const year = String(card.expYear).slice(-2);
  return `${isCardExpired(card, now) ? 'Expired' : 'Expires'} ${month}/${year}`;
}
