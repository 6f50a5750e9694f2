import creditCardIcon from '@iconify-icons/mdi/credit-card-outline';
import { useState } from 'react';

import { Block } from '@/components/ui/block';
import { ListRow } from '@/components/ui/list-row';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { SectionHeader } from '@/components/ui/section-header';
import { TextButton } from '@/components/ui/text-button';
import type { PaymentMethod } from '@/domain/schemas/payment-method';
import { useNow } from '@/hooks/use-now';
import { usePaymentMethods } from '@/hooks/use-payment-methods';

import { AddCardSheet } from './add-card-sheet';
import { CardRow } from './card-row';
import { CardSheet } from './card-sheet';

export function CardsBlock() {
  const now = useNow();
  const cardsQuery = usePaymentMethods();
  const [isAdding, setIsAdding] = useState(false);
  const [selectedCard, setSelectedCard] = useState<PaymentMethod>();
  const cards = cardsQuery.data;

  return (
    <Block>
      <SectionHeader
        title="Cards"
        trailing={<TextButton label="Add card" onPress={() => setIsAdding(true)} />}
      />
      {!cards && <QueryPlaceholder query={cardsQuery} subject="your cards" />}
      {cards?.length === 0 && (
        <ListRow
          icon={creditCardIcon}
          title="No saved cards"
          subtitle="Add one to check out faster"
        />
      )}
      {cards?.map((card) => (
        <CardRow key={card.id} card={card} now={now} onPress={() => setSelectedCard(card)} />
      ))}
      <AddCardSheet isOpen={isAdding} onClose={() => setIsAdding(false)} />
      {selectedCard && (
        <CardSheet card={selectedCard} now={now} onClose={() => setSelectedCard(undefined)} />
      )}
    </Block>
  );
}
