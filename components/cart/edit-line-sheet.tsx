import { ItemSheet } from '@/components/menu/item/item-sheet';
import type { NamedCartLine } from '@/domain/schemas/cart';
import type { MenuItem } from '@/domain/schemas/menu';
import { useLineActions } from '@/hooks/use-line-actions';

/** A snapshot, so that a menu refetch does not change the sheet while the diner edits. */
export interface EditTarget {
  line: NamedCartLine;
  item: MenuItem;
}

interface EditLineSheetProps extends EditTarget {
  restaurantPhone: string;
  onClose: () => void;
}

export function EditLineSheet({ line, onClose, ...sheetProps }: EditLineSheetProps) {
  const { replaceLine, removeLine } = useLineActions();

  function handleSubmit(newLine: NamedCartLine) {
    replaceLine(line, newLine);
    onClose();
  }

  function handleRemove() {
    removeLine(line);
    onClose();
  }

  return (
    <ItemSheet
      {...sheetProps}
      initialSelection={line}
      submitLabel="Update"
      onSubmit={handleSubmit}
      onRemove={handleRemove}
      onClose={onClose}
    />
  );
}
