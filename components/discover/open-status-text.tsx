import { Text } from '@/components/ui/text';
import type { describeOpenStatus } from '@/utils/format-open-status';

export function OpenStatusText({ status }: { status: ReturnType<typeof describeOpenStatus> }) {
  if (status.ordering !== 'asap') {
    return (
      <Text variant="smallStrong" color={status.ordering === 'none' ? 'errorText' : 'warningText'}>
        {status.label}
      </Text>
    );
  }

  const [firstWord, ...otherWords] = status.label.split(' ');
  return (
    <Text variant="small" color="textSecondary">
      <Text variant="smallStrong" color="successText">
        {firstWord}
      </Text>
      {` ${otherWords.join(' ')}`}
    </Text>
  );
}
