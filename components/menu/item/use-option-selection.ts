import { useReducer } from 'react';

import { filterAvailableOptionIds, isGroupFull, toggleOption } from '@/domain/options';
import type { MenuItem, OptionGroup } from '@/domain/schemas/menu';

export interface OptionToggle {
  group: OptionGroup;
  optionId: string;
}

interface OptionSelection {
  optionIds: string[];
  /** The group whose `maxPick` rejected the last toggle. */
  exceededGroup?: OptionGroup;
}

/** Returns the selection and a stable function that toggles one option. */
export function useOptionSelection(item: MenuItem, initialOptionIds: string[]) {
  return useReducer(reduceSelection, {
    optionIds: filterAvailableOptionIds(item, initialOptionIds),
  });
}

function reduceSelection(
  { optionIds }: OptionSelection,
  { group, optionId }: OptionToggle,
): OptionSelection {
  return isGroupFull(group, optionIds) && !optionIds.includes(optionId)
    ? { optionIds, exceededGroup: group }
    : { optionIds: toggleOption(group, optionIds, optionId) };
}
