import trashIcon from '@iconify-icons/mdi/trash-can-outline';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { Sheet } from '@/components/ui/sheet/sheet';
import { Stepper } from '@/components/ui/stepper';
import { TextButton } from '@/components/ui/text-button';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/tokens';
import { createCartLine, DEFAULT_SELECTION } from '@/domain/cart';
import type { LineSelection } from '@/domain/cart';
import { MAX_LINE_QUANTITY, MAX_NOTE_LENGTH } from '@/domain/limits';
import { findInvalidGroup } from '@/domain/options';
import { formatPhone } from '@/domain/phone';
import type { NamedCartLine } from '@/domain/schemas/cart';
import type { MenuItem } from '@/domain/schemas/menu';
import { calculateLineCents } from '@/domain/totals';
import { usePhoto } from '@/hooks/use-photo';
import { formatMoney } from '@/utils/format-number';
import { formatGroupError } from '@/utils/format-option-rule';

import { ItemHeader } from './item-header';
import { OptionGroupSection } from './option-group-section';
import { useOptionSelection } from './use-option-selection';

const PHOTO_HEIGHT_RATIO = 0.21;

interface ItemSheetProps {
  item: MenuItem;
  restaurantPhone: string;
  initialSelection?: LineSelection;
  submitLabel: string;
  /** Disables submitting, whatever the selection. */
  disabledReason?: string;
  /** Does not close the sheet. */
  onSubmit: (line: NamedCartLine) => void;
  onRemove?: () => void;
  onClose: () => void;
}

export function ItemSheet({
  item,
  restaurantPhone,
  initialSelection = DEFAULT_SELECTION,
  submitLabel,
  disabledReason,
  onSubmit,
  onRemove,
  onClose,
}: ItemSheetProps) {
  const [{ optionIds, exceededGroup }, toggleOption] = useOptionSelection(
    item,
    initialSelection.optionIds,
  );
  const [qty, setQty] = useState(initialSelection.qty);
  const [note, setNote] = useState(initialSelection.note);
  const photo = usePhoto(item.photoUrl);
  const photoHeight = Math.round(useWindowDimensions().height * PHOTO_HEIGHT_RATIO);

  const line = createCartLine(item, { optionIds, qty, note });
  const invalidGroup = findInvalidGroup(item, optionIds);
  const errorGroup = exceededGroup ?? invalidGroup;

  const footer = (
    <View style={styles.footer}>
      <Stepper
        size="large"
        value={qty}
        max={MAX_LINE_QUANTITY}
        itemName={item.name}
        onChange={setQty}
      />
      <Button
        label={submitLabel}
        amount={formatMoney(calculateLineCents(line))}
        isDisabled={disabledReason !== undefined || invalidGroup !== undefined}
        onPress={() => onSubmit(line)}
        style={styles.submitButton}
      />
    </View>
  );

  return (
    <Sheet
      isOpen
      title={item.name}
      hasCustomHeader
      coverHeight={photo ? photoHeight : 0}
      hasUnsavedInput={line.note !== initialSelection.note}
      footer={footer}
      footerReason={disabledReason ?? (errorGroup && formatGroupError(errorGroup, optionIds))}
      contentStyle={styles.content}
      onClose={onClose}
    >
      <ItemHeader item={item} photo={photo} photoHeight={photoHeight} />
      {item.optionGroups.map((group) => (
        <OptionGroupSection
          key={group.id}
          group={group}
          optionIds={optionIds}
          onToggle={toggleOption}
        />
      ))}
      <Divider />
      <TextField
        label="Special instructions"
        placeholder="Sauce on the side, extra napkins…"
        hint={`Allergies? Call ${formatPhone(restaurantPhone)} before you order.`}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_NOTE_LENGTH}
        hasCounter
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
      {onRemove && (
        <TextButton
          label="Remove from cart"
          icon={trashIcon}
          color="errorText"
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingBottom: SPACING.md },
  removeButton: { alignSelf: 'flex-start', marginTop: SPACING.sm },
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.md },
  submitButton: { flexGrow: 1, flexShrink: 1 },
});
