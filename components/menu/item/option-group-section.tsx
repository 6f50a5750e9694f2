import checkIcon from '@iconify-icons/mdi/check';
import { View } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { SectionHeader } from '@/components/ui/section-header';
import { Tag } from '@/components/ui/tag';
import { isGroupValid } from '@/domain/options';
import type { OptionGroup } from '@/domain/schemas/menu';
import { formatPickRule } from '@/utils/format-option-rule';

import { OptionRow } from './option-row';
import type { OptionToggle } from './use-option-selection';

interface OptionGroupSectionProps {
  group: OptionGroup;
  optionIds: string[];
  onToggle: (toggle: OptionToggle) => void;
}

export function OptionGroupSection({ group, optionIds, onToggle }: OptionGroupSectionProps) {
  return (
    <View>
      <Divider />
      <SectionHeader
        title={group.name}
        subtitle={formatPickRule(group)}
        trailing={<RequirementTag group={group} optionIds={optionIds} />}
      />
      <View role={group.maxPick === 1 ? 'radiogroup' : 'group'} aria-label={group.name}>
        {group.options.map((option) => (
          <OptionRow
            key={option.id}
            group={group}
            option={option}
            isSelected={optionIds.includes(option.id)}
            onToggle={onToggle}
          />
        ))}
      </View>
    </View>
  );
}

function RequirementTag({ group, optionIds }: Omit<OptionGroupSectionProps, 'onToggle'>) {
  if (group.minPick === 0) return <Tag label="Optional" />;
  return isGroupValid(group, optionIds) ? (
    <Tag label="Required" tone="success" icon={checkIcon} />
  ) : (
    <Tag label="Required" tone="primary" />
  );
}
