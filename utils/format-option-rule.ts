import { listGroupPicks } from '@/domain/options';
import type { OptionGroup } from '@/domain/schemas/menu';

/** "Choose 1", "Choose up to 3" or "Choose 2 to 4". */
export function formatPickRule({ minPick, maxPick }: OptionGroup): string {
  if (minPick === maxPick) return `Choose ${minPick}`;
  return minPick === 0 ? `Choose up to ${maxPick}` : `Choose ${minPick} to ${maxPick}`;
}

/** The group's name leads, because a name such as "Eggs" or "Pick a base" fits no article. */
export function formatGroupError(group: OptionGroup, optionIds: string[]): string {
  const pickCount = listGroupPicks(group, optionIds).length;
  if (pickCount >= group.maxPick) return `${group.name}: you can choose up to ${group.maxPick}`;

  const missingPicks = pickCount === 0 ? group.minPick : `${group.minPick - pickCount} more`;
  return `${group.name}: choose ${missingPicks} to continue`;
}
