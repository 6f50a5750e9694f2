import type { MaskArray } from 'react-native-mask-input';

import { getCardFormat } from '@/domain/card';

const ONE_DIGIT_MONTH_PATTERN = /^\s*([2-9]|1\D)/;

export const CVC_MASK = createDigitMask(4);

function createDigitMask(digitCount: number): RegExp[] {
  return Array.from({ length: digitCount }, () => /\d/);
}

/** Groups the digits as the detected network prints them. */
export function getCardNumberMask(text = ''): MaskArray {
  const { maxDigitCount, gapIndexes } = getCardFormat(text);
  return createDigitMask(maxDigitCount).flatMap((digit, index) =>
    gapIndexes.includes(index) ? [' ', digit] : [digit],
  );
}

/** Allows a one-digit month and a four-digit year. */
export function getExpiryMask(text = ''): MaskArray {
  const monthDigitCount = ONE_DIGIT_MONTH_PATTERN.test(text) ? 1 : 2;
  return [...createDigitMask(monthDigitCount), '/', ...createDigitMask(4)];
}
