import { createCartLine } from './cart';
import {
  filterAvailableOptionIds,
  findInvalidGroup,
  isItemAvailable,
  isSelectionValid,
} from './options';
import type { CartLine, NamedCartLine } from './schemas/cart';
import type { MenuCategory, MenuItem, OptionGroup } from './schemas/menu';

/** `line` has the current names and price. */
type OrderableLine =
  | { status: 'unchanged'; line: NamedCartLine; item: MenuItem }
  | { status: 'price_changed'; line: NamedCartLine; item: MenuItem; previousUnitCents: number };

/** `line` is the input line. `status` is also the reason for which `placeOrder` rejects it. */
type UnorderableLine<Line> =
  | {
      status: 'item_unavailable';
      line: Line;
      /** Undefined when the item is not on the menu; otherwise it is sold out. */
      item: MenuItem | undefined;
    }
  | {
      status: 'invalid_options';
      line: Line;
      item: MenuItem;
      /** The ids that are sold out or do not belong to `item`. */
      unavailableOptionIds: string[];
      /** The first group with too few or too many available picks. */
      invalidGroup: OptionGroup | undefined;
    };

export type CheckedLine<Line = NamedCartLine> = OrderableLine | UnorderableLine<Line>;

/** Validates and prices `lines` against `menu`. Returns one result per line, in the same order. */
export function checkCartLines<Line extends CartLine>(
  lines: readonly Line[],
  menu: readonly MenuCategory[],
): CheckedLine<Line>[] {
  const itemsById = new Map(
    menu.flatMap((category) => category.items).map((item) => [item.id, item]),
  );
  return lines.map((line) => checkCartLine(line, itemsById.get(line.itemId)));
}

export function isLineOrderable<Line>(
  checkedLine: CheckedLine<Line>,
): checkedLine is OrderableLine {
  return checkedLine.status === 'unchanged' || checkedLine.status === 'price_changed';
}

function checkCartLine<Line extends CartLine>(
  line: Line,
  item: MenuItem | undefined,
): CheckedLine<Line> {
  if (!item || !isItemAvailable(item)) return { status: 'item_unavailable', line, item };

  if (!isSelectionValid(item, line.optionIds)) {
    const availableOptionIds = filterAvailableOptionIds(item, line.optionIds);
    return {
      status: 'invalid_options',
      line,
      item,
      unavailableOptionIds: line.optionIds.filter((id) => !availableOptionIds.includes(id)),
      invalidGroup: findInvalidGroup(item, availableOptionIds),
    };
  }

  const currentLine = createCartLine(item, line);
  return currentLine.unitCents === line.unitCents
    ? { status: 'unchanged', line: currentLine, item }
    : { status: 'price_changed', line: currentLine, item, previousUnitCents: line.unitCents };
}
