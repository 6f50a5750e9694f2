import type { NamedCartLine, Totals } from './schemas/cart';

export interface PriceQuote {
  lines: NamedCartLine[];
  totals: Totals;
}

/** Two quotes for the same lines, in the same order. */
export interface PriceChange {
  previous: PriceQuote;
  current: PriceQuote;
}

interface RepricedLine {
  line: NamedCartLine;
  previousLine: NamedCartLine;
}

export function listRepricedLines({ previous, current }: PriceChange): RepricedLine[] {
  return current.lines.flatMap((line, index) => {
    const previousLine = previous.lines[index];
    return previousLine && previousLine.unitCents !== line.unitCents ? { line, previousLine } : [];
  });
}

/** True when a price, the tax or the fee differs, also when the differences sum to zero. */
export function hasPriceChanged(change: PriceChange): boolean {
  const { previous, current } = change;
  return (
    listRepricedLines(change).length > 0 ||
    previous.totals.taxCents !== current.totals.taxCents ||
    previous.totals.deliveryFeeCents !== current.totals.deliveryFeeCents
  );
}
