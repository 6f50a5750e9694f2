import type { MenuItem, MenuOption, OptionGroup } from './schemas/menu';

/** An item is also unavailable when a group has fewer available options than its `minPick`. */
export function isItemAvailable(item: MenuItem): boolean {
  return (
    item.available &&
    item.optionGroups.every(
      (group) => group.options.filter((option) => option.available).length >= group.minPick,
    )
  );
}

/** Returns the options of `item` that `optionIds` contains, in menu order. */
export function listSelectedOptions(item: MenuItem, optionIds: string[]): MenuOption[] {
  return item.optionGroups.flatMap((group) => listGroupPicks(group, optionIds));
}

export function listGroupPicks(group: OptionGroup, optionIds: string[]): MenuOption[] {
  return group.options.filter((option) => optionIds.includes(option.id));
}

/** Returns `optionIds` in menu order, without repeated, unknown or sold-out ids. */
export function filterAvailableOptionIds(item: MenuItem, optionIds: string[]): string[] {
  return listSelectedOptions(item, optionIds)
    .filter((option) => option.available)
    .map((option) => option.id);
}

export function isGroupValid(group: OptionGroup, optionIds: string[]): boolean {
  const pickCount = listGroupPicks(group, optionIds).length;
  return group.minPick <= pickCount && pickCount <= group.maxPick;
}

export function findInvalidGroup(item: MenuItem, optionIds: string[]): OptionGroup | undefined {
  return item.optionGroups.find((group) => !isGroupValid(group, optionIds));
}

export function isSelectionValid(item: MenuItem, optionIds: string[]): boolean {
  return (
    filterAvailableOptionIds(item, optionIds).length === optionIds.length &&
    findInvalidGroup(item, optionIds) === undefined
  );
}

export function calculateUnitCents(item: MenuItem, optionIds: string[]): number {
  return listSelectedOptions(item, optionIds).reduce(
    (unitCents, option) => unitCents + option.priceDeltaCents,
    item.priceCents,
  );
}

/** A full group takes no further pick. A group with `maxPick` 1 replaces its pick instead. */
export function isGroupFull(group: OptionGroup, optionIds: string[]): boolean {
  return group.maxPick > 1 && listGroupPicks(group, optionIds).length >= group.maxPick;
}

/** Returns the selection after a press on `optionId`. A required single pick cannot be cleared. */
export function toggleOption(group: OptionGroup, optionIds: string[], optionId: string): string[] {
  if (optionIds.includes(optionId)) {
    const isRequiredSinglePick = group.minPick === 1 && group.maxPick === 1;
    return isRequiredSinglePick ? optionIds : optionIds.filter((id) => id !== optionId);
  }
  if (group.maxPick === 1) {
    const otherGroupIds = optionIds.filter((id) =>
      group.options.every((option) => option.id !== id),
    );
    return [...otherGroupIds, optionId];
  }
  return isGroupFull(group, optionIds) ? optionIds : [...optionIds, optionId];
}
