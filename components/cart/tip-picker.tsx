import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Block } from '@/components/ui/block';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { ChoiceTile } from '@/components/ui/choice-tile';
import { SectionHeader } from '@/components/ui/section-header';
import { useCart, useCartActions } from '@/contexts/cart-context';
import { TIP_PERCENTS } from '@/domain/schemas/cart';
import { calculateTipCents } from '@/domain/totals';
import { formatMoney } from '@/utils/format-number';

import { CustomTipSheet } from './custom-tip-sheet';

/** At a font scale of 1, five tiles fit one row of a 320-point screen. */
const MIN_TILE_WIDTH = 52;

export function TipPicker({ subtotalCents }: { subtotalCents: number }) {
  const tip = useCart()?.tip;
  const { setTip } = useCartActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const tileStyle = { flexBasis: MIN_TILE_WIDTH * useWindowDimensions().fontScale };
  const customTipCents = tip?.kind === 'custom' ? tip.amountCents : undefined;

  function saveCustomTip(amountCents: number) {
    setTip({ kind: 'custom', amountCents });
    setIsSheetOpen(false);
  }

  return (
    <Block>
      <SectionHeader title="Tip the team" />
      <ChoiceGroup aria-label="Tip">
        {TIP_PERCENTS.map((percent) => (
          <ChoiceTile
            key={percent}
            title={percent === 0 ? 'No tip' : `${percent}%`}
            subtitle={formatMoney(calculateTipCents(subtotalCents, { kind: 'percent', percent }))}
            isSelected={tip?.kind === 'percent' && tip.percent === percent}
            onPress={() => setTip({ kind: 'percent', percent })}
            style={tileStyle}
          />
        ))}
        <ChoiceTile
          title="Other"
          subtitle={customTipCents === undefined ? 'Custom' : formatMoney(customTipCents)}
          isSelected={customTipCents !== undefined}
          onPress={() => setIsSheetOpen(true)}
          style={tileStyle}
        />
      </ChoiceGroup>
      {isSheetOpen && (
        <CustomTipSheet
          initialAmountCents={customTipCents}
          subtotalCents={subtotalCents}
          onSave={saveCustomTip}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Block>
  );
}
