import clockIcon from '@iconify-icons/mdi/clock-outline';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Block } from '@/components/ui/block';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { ChoiceTile } from '@/components/ui/choice-tile';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { SPACING } from '@/constants/tokens';
import type { Checkout } from '@/hooks/use-checkout';
import { describeTimeChoices, describeTimeNotice } from '@/utils/format-checkout-time';
import { describeOpenStatus } from '@/utils/format-open-status';

export function TimeBlock({ checkout }: { checkout: Checkout }) {
  const { cart, choices, now, setTime, openSheet } = checkout;
  const status = describeOpenStatus(cart.restaurant, now);
  const { heading, asapTile, slotTile } = describeTimeChoices(cart.restaurant, choices, now);
  const notice = describeTimeNotice(cart.restaurant, choices, now);

  if (status.ordering === 'none') {
    return (
      <Block hasRows>
        <ListRow
          icon={clockIcon}
          iconTone="warning"
          title={status.label}
          subtitle={status.detail ?? 'Your cart is saved for later'}
        />
      </Block>
    );
  }
  return (
    <Block>
      <SectionHeader title={heading} />
      <ChoiceGroup aria-label={heading}>
        {asapTile && <ChoiceTile {...asapTile} onPress={() => setTime('asap')} />}
        <ChoiceTile {...slotTile} onPress={() => openSheet('time')} />
      </ChoiceGroup>
      {notice && <Banner {...notice} icon={clockIcon} style={styles.notice} />}
    </Block>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.sm },
});
