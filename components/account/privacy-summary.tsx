import creditCardIcon from '@iconify-icons/mdi/credit-card-outline';
import markerIcon from '@iconify-icons/mdi/map-marker-outline';
import storefrontIcon from '@iconify-icons/mdi/storefront-outline';

import { Block } from '@/components/ui/block';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';

export function PrivacySummary() {
  return (
    <Block>
      <SectionHeader title="How your data is used" />
      <ListRow
        icon={storefrontIcon}
        iconTone="primary"
        title="Your orders"
        subtitle="A restaurant gets your name, phone and what it needs to hand over your food."
      />
      <ListRow
        icon={creditCardIcon}
        iconTone="primary"
        title="Your cards"
        subtitle="The number goes straight to our payment processor. We never store it."
      />
      <ListRow
        icon={markerIcon}
        iconTone="primary"
        title="Your location"
        subtitle="It finds restaurants near you, and isn’t saved to your account."
      />
    </Block>
  );
}
