import { MAX_TIP_CENTS } from './limits';
import { parseDollarAmount } from './money';

export type TipError = 'empty' | 'negative' | 'too_many_decimals' | 'not_a_number' | 'over_limit';

const MINUS_SIGN = /^[\s$]*[-−–]/;
const EXCESS_DECIMALS = /[.,]\d{3,}\s*$/;

/** Parses a typed custom tip, or returns the cause of its rejection. */
export function parseCustomTip(text: string): { amountCents: number } | { error: TipError } {
  const amountCents = parseDollarAmount(text);
  if (amountCents !== null) {
    return amountCents > MAX_TIP_CENTS ? { error: 'over_limit' } : { amountCents };
  }
  if (text.trim() === '') return { error: 'empty' };
  if (MINUS_SIGN.test(text)) return { error: 'negative' };
  return { error: EXCESS_DECIMALS.test(text) ? 'too_many_decimals' : 'not_a_number' };
}
