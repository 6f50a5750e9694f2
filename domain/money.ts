const RATE_SCALE = 1_000_000;

/** Dollars with optional thousands separators, then up to two decimals after a point or comma. */
const DOLLAR_AMOUNT_PATTERN =
  /^\$?\s*([1-9]\d{0,2}(?:,\d{3}){1,2}|\d{0,9})(?:[.,](\d{0,2}))?\s*\$?$/;

/**
 * Returns `amountCents * rate`, rounded half up. `rate` is a fraction with up to six decimals. It is
 * scaled to an integer first, because `3000 * 0.0725` is below 217.5 in floating point.
 */
export function applyRate(amountCents: number, rate: number): number {
  const scaledCents = amountCents * Math.round(rate * RATE_SCALE);
  return Math.floor((scaledCents + RATE_SCALE / 2) / RATE_SCALE);
}

/** Parses text such as "5", "$5.00", "5,00" or ".5" to cents. Returns null for any other text. */
export function parseDollarAmount(text: string): number | null {
  const [, dollarDigits = '', centDigits = ''] =
    DOLLAR_AMOUNT_PATTERN.exec(text.normalize('NFKC').trim()) ?? [];
  if (dollarDigits === '' && centDigits === '') return null;
  return Number(dollarDigits.replaceAll(',', '')) * 100 + Number(centDigits.padEnd(2, '0'));
}
