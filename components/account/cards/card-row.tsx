import creditCardIcon from '@iconify-icons/mdi/credit-card-outline';
import dotsIcon from '@iconify-icons/mdi/dots-vertical';

import { ListRow } from '@/components/ui/list-row';
import { Tag } from '@/components/ui/tag';
import { isCardExpired } from '@/domain/card';
import type { PaymentMethod } from '@/domain/schemas/payment-method';
import { formatCardExpiry, formatCardName } from '@/utils/format-card';

interface CardRowProps {
  card: PaymentMethod;
  now: Date;
  onPress: () => void;
}

export function CardRow({ card, now, onPress }: CardRowProps) {
  const title = formatCardName(card);
  const subtitle = formatCardExpiry(card, now);
  const tag = getCardTag(card, now);

  return (
    <ListRow
      icon={creditCardIcon}
      title={title}
      subtitle={subtitle}
      aria-label={[title, subtitle, tag?.label].filter(Boolean).join(', ')}
      onPress={onPress}
      trailing={tag && <Tag {...tag} />}
      trailingIcon={dotsIcon}
    />
  );
}

function getCardTag(card: PaymentMethod, now: Date) {
  if (isCardExpired(card, now)) return { label: 'Expired', tone: 'error' } as const;
  return card.isDefault ? ({ label: 'Default', tone: 'success' } as const) : undefined;
}
