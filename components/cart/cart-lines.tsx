import plusIcon from '@iconify-icons/mdi/plus';
import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Block } from '@/components/ui/block';
import { Divider } from '@/components/ui/divider';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/tokens';
import { getLineKey } from '@/domain/cart';
import type { NamedCartLine } from '@/domain/schemas/cart';
import { calculateLineCents } from '@/domain/totals';
import type { CheckedCart } from '@/hooks/use-checked-cart';

import { CartLineRow } from './cart-line-row';
import { EditLineSheet } from './edit-line-sheet';
import type { EditTarget } from './edit-line-sheet';
import { LineChangeNotice } from './line-change-notice';

interface CartLinesProps {
  storedLines: NamedCartLine[];
  checkedCart: CheckedCart;
}

export function CartLines({
  storedLines,
  checkedCart: { restaurant, checkedLines },
}: CartLinesProps) {
  const navigation = useNavigation();
  const [editTarget, setEditTarget] = useState<EditTarget | null>(null);

  return (
    <Block style={styles.block}>
      {storedLines.map((line, index) => {
        const checkedLine = checkedLines[index];
        return (
          <Fragment key={getLineKey(line)}>
            {index > 0 && <Divider spacing={SPACING.xs} />}
            <CartLineRow
              line={line}
              amountCents={calculateLineCents(checkedLine?.line ?? line)}
              item={checkedLine?.item}
              isUnavailable={checkedLine?.status === 'item_unavailable'}
              onEdit={setEditTarget}
            />
            {checkedLine && checkedLine.status !== 'unchanged' && (
              <LineChangeNotice checkedLine={checkedLine} onEdit={setEditTarget} />
            )}
          </Fragment>
        );
      })}
      <TextButton
        label="Add more items"
        icon={plusIcon}
        onPress={() => navigation.navigate('Restaurant', { restaurantId: restaurant.id })}
        style={styles.addButton}
      />
      {editTarget && (
        <EditLineSheet
          {...editTarget}
          restaurantPhone={restaurant.phone}
          onClose={() => setEditTarget(null)}
        />
      )}
    </Block>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  addButton: { alignSelf: 'flex-start', marginTop: -SPACING.xs },
});
