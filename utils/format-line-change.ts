import type { CheckedLine } from '@/domain/cart-check';

import { formatMoney } from './format-number';

/** Returns what changed since the line was added, or undefined when nothing did. */
export function formatLineChange(checkedLine: CheckedLine): string | undefined {
  const { itemName, optionIds, optionNames, unitCents } = checkedLine.line;

  switch (checkedLine.status) {
    case 'unchanged':
      return undefined;
    case 'price_changed': {
      const { previousUnitCents } = checkedLine;
      const direction = unitCents > previousUnitCents ? 'up' : 'down';
      return `${itemName} went ${direction} from ${formatMoney(previousUnitCents)} to ${formatMoney(unitCents)}.`;
    }
    case 'item_unavailable':
      return checkedLine.item
        ? `${itemName} is sold out.`
        : `${itemName} is no longer on the menu.`;
    case 'invalid_options': {
      const { unavailableOptionIds, invalidGroup } = checkedLine;
      const names = unavailableOptionIds.map((id) => optionNames[optionIds.indexOf(id)]);
      return names.length > 0
        ? `${itemName} is no longer available with ${names.join(' or ')}.`
        : `${itemName} needs a new choice for ${invalidGroup?.name ?? 'its options'}.`;
    }
  }
}
