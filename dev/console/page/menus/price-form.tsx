import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { parseDollarAmount } from '@/domain/money';
import type { MenuItem } from '@/domain/schemas/menu';
import { formatMoney } from '@/utils/format-number';

import { consoleClient } from '../api';

export function PriceForm({ restaurantId, item }: { restaurantId: string; item: MenuItem }) {
  const [draftText, setDraftText] = useState<string>();
  const priceText = draftText ?? formatMoney(item.priceCents);
  const { mutate: savePrice } = useMutation({
    mutationFn() {
      const priceCents = parseDollarAmount(priceText);
      if (priceCents === null) {
        throw new Error(`The price must be a dollar amount, received "${priceText}"`);
      }
      return consoleClient.setPrice({ restaurantId, itemId: item.id, priceCents });
    },
    onSettled(_result, error) {
      if (!error) setDraftText(undefined);
    },
  });

  return (
    <form className="row" action={() => savePrice()}>
      {draftText !== undefined && <button className="primary">Save</button>}
      <input
        className="amount"
        aria-label="Price"
        inputMode="decimal"
        value={priceText}
        onChange={(event) => setDraftText(event.target.value)}
      />
    </form>
  );
}
