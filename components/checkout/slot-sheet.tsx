import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { ChoiceTile } from '@/components/ui/choice-tile';
import { Sheet } from '@/components/ui/sheet/sheet';
import { SPACING } from '@/constants/tokens';
import { findSlot } from '@/domain/checkout-form';
import { listTimeSlots } from '@/domain/slots';
import type { Checkout } from '@/hooks/use-checkout';
import { formatHoursHint, TIME_WORDING } from '@/utils/format-checkout-time';
import { formatTime } from '@/utils/format-time';

const LARGE_FONT_SCALE = 1.3;

export function SlotSheet({ checkout }: { checkout: Checkout }) {
  const { choices, now, setTime, closeSheet } = checkout;
  const { restaurant } = checkout.cart;
  const slots = listTimeSlots(restaurant, now);
  const [pressedSlot, setPressedSlot] = useState(findSlot(slots, choices.time) ?? slots[0] ?? null);
  const selectedSlot = findSlot(slots, pressedSlot);
  const hasLargeFont = useWindowDimensions().fontScale > LARGE_FONT_SCALE;
  const formatSlot = (slot: Date) => formatTime(slot, restaurant.timezone);
  const missingSlotReason =
    slots.length === 0 ? 'No more times today' : 'That time has just passed. Choose another.';

  function confirmSlot() {
    setTime(pressedSlot);
    closeSheet();
  }

  return (
    <Sheet
      isOpen
      title="Pick a time today"
      subtitle={formatHoursHint(restaurant, now)}
      onClose={closeSheet}
      footerReason={selectedSlot ? undefined : missingSlotReason}
      footer={
        <Button
          label={
            selectedSlot
              ? `${TIME_WORDING[choices.mode].slotAction} ${formatSlot(selectedSlot)}`
              : 'Confirm time'
          }
          isDisabled={!selectedSlot}
          onPress={confirmSlot}
        />
      }
    >
      <ChoiceGroup aria-label="Times today" style={styles.grid}>
        {slots.map((slot) => (
          <View key={slot.getTime()} style={[styles.cell, hasLargeFont && styles.wideCell]}>
            <ChoiceTile
              title={formatSlot(slot)}
              isSelected={slot === selectedSlot}
              onPress={() => setPressedSlot(slot)}
            />
          </View>
        ))}
      </ChoiceGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Cell padding replaces the gap, so that a partial last row keeps the column width.
  grid: { gap: 0, margin: -SPACING.xs },
  cell: { flexDirection: 'row', width: '33.3%', padding: SPACING.xs },
  wideCell: { width: '50%' },
});
