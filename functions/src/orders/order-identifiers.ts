import { randomInt } from 'node:crypto';

import { v5 as deriveUuid } from 'uuid';

/** Changing this value would give a retried request a second order and a second charge. */
const ORDER_ID_NAMESPACE = '6f1d3c52-8b0e-4c57-9a41-7d2e5b9c0f68';

/** Omits 0, 1, the letters that resemble a digit, and the vowels, which could spell words. */
const ORDER_NUMBER_ALPHABET = '23456789CFHJKMNPRTVWXY';
const ORDER_NUMBER_LENGTH = 6;

export function deriveOrderId(userId: string, clientRequestId: string): string {
  return deriveUuid(`${userId}/${clientRequestId}`, ORDER_ID_NAMESPACE);
}

/** Returns one of 113 million values. It is a label for people, and never a key. */
export function generateOrderNumber(): string {
  return Array.from({ length: ORDER_NUMBER_LENGTH }, () =>
    ORDER_NUMBER_ALPHABET.charAt(randomInt(ORDER_NUMBER_ALPHABET.length)),
  ).join('');
}
