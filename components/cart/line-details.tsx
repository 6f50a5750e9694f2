import { Text } from '@/components/ui/text';
import type { NamedCartLine } from '@/domain/schemas/cart';

/** A line's options and note, for display under its name. */
export function LineDetails({ line }: { line: NamedCartLine }) {
  return (
    <>
      {line.optionNames.length > 0 && (
        <Text variant="small" color="textSecondary">
          {line.optionNames.join(', ')}
        </Text>
      )}
      {line.note !== '' && <Text variant="small" color="textSecondary">{`“${line.note}”`}</Text>}
    </>
  );
}
