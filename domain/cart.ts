import { MAX_CART_LINE_COUNT, MAX_LINE_QUANTITY } from './limits';
import { calculateUnitCents, listSelectedOptions } from './options';
import type { CartLine, NamedCartLine } from './schemas/cart';
import type { MenuItem } from './schemas/menu';

export type LineSelection = Pick<CartLine, 'optionIds' | 'qty' | 'note'>;

export const DEFAULT_SELECTION: LineSelection = { optionIds: [], qty: 1, note: '' };

/** `quantity`: a merged line was capped. `line_count`: the line was not added. */
export type CartLimit = 'quantity' | 'line_count';

interface CartUpdate {
  lines: NamedCartLine[];
  exceededLimit?: CartLimit;
}

/** Returns a line with the current names and price of `item`, and its options in menu order. */
export function createCartLine(item: MenuItem, selection: LineSelection): NamedCartLine {
  const options = listSelectedOptions(item, selection.optionIds);
  return {
    itemId: item.id,
    itemName: item.name,
    optionIds: options.map((option) => option.id),
    optionNames: options.map((option) => option.name),
    qty: selection.qty,
    note: selection.note.trim(),
    unitCents: calculateUnitCents(item, selection.optionIds),
  };
}

/** Lines with equal keys merge, so a key identifies one line of a cart. */
export function getLineKey({ itemId, optionIds, note }: CartLine): string {
  return JSON.stringify([itemId, [...optionIds].sort(), note]);
}

export function countItems(lines: readonly Pick<CartLine, 'qty'>[]): number {
  return lines.reduce((itemCount, line) => itemCount + line.qty, 0);
}

/** Merges `line` into the line with the same key, or else inserts it at `insertionIndex`. */
export function addCartLine(
  lines: NamedCartLine[],
  line: NamedCartLine,
  insertionIndex = lines.length,
): CartUpdate {
  const matchingLine = lines[findLineIndex(lines, line)];
  if (matchingLine) {
    const qty = matchingLine.qty + line.qty;
    const mergedLine = { ...line, qty: Math.min(qty, MAX_LINE_QUANTITY) };
    return {
      lines: lines.map((candidate) => (candidate === matchingLine ? mergedLine : candidate)),
      exceededLimit: qty > MAX_LINE_QUANTITY ? 'quantity' : undefined,
    };
  }
  if (lines.length >= MAX_CART_LINE_COUNT) return { lines, exceededLimit: 'line_count' };
  return { lines: [...lines.slice(0, insertionIndex), line, ...lines.slice(insertionIndex)] };
}

export function removeCartLine(lines: NamedCartLine[], line: CartLine): NamedCartLine[] {
  const lineIndex = findLineIndex(lines, line);
  return lines.filter((_line, index) => index !== lineIndex);
}

/** Replaces the line with the key of `line`. `newLine` merges when another line has its key. */
export function replaceCartLine(
  lines: NamedCartLine[],
  line: CartLine,
  newLine: NamedCartLine,
): CartUpdate {
  const lineIndex = findLineIndex(lines, line);
  return lineIndex === -1
    ? { lines }
    : addCartLine(removeCartLine(lines, line), newLine, lineIndex);
}

/** Reduces each line's quantity by that of the line in `subtractedLines` with the same key. */
export function subtractCartLines(
  lines: NamedCartLine[],
  subtractedLines: CartLine[],
): NamedCartLine[] {
  const quantitiesByKey = new Map(subtractedLines.map((line) => [getLineKey(line), line.qty]));
  return lines
    .map((line) => ({ ...line, qty: line.qty - (quantitiesByKey.get(getLineKey(line)) ?? 0) }))
    .filter(({ qty }) => qty > 0);
}

export function findLineIndex(lines: CartLine[], line: CartLine): number {
  const lineKey = getLineKey(line);
  return lines.findIndex((candidate) => getLineKey(candidate) === lineKey);
}
