import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Block } from '@/components/ui/block';
import { SectionHeader } from '@/components/ui/section-header';
import { SPACING } from '@/constants/tokens';
import { getLineKey } from '@/domain/cart';
import type { CheckedCart } from '@/hooks/use-checked-cart';

import { EditLineSheet } from './edit-line-sheet';
import type { EditTarget } from './edit-line-sheet';
import { LineChangeNotice } from './line-change-notice';

/** A block with one notice per changed line. Renders nothing when no line changed. */
export function ChangedLines({ checkedCart }: { checkedCart: CheckedCart }) {
  const [editTarget, setEditTarget] = useState<EditTarget | null>(null);
  const changedLines = checkedCart.checkedLines.filter(({ status }) => status !== 'unchanged');

  return (
    <>
      {changedLines.length > 0 && (
        <Block>
          <SectionHeader title="The menu has changed" />
          <View style={styles.notices}>
            {changedLines.map((checkedLine) => (
              <LineChangeNotice
                key={getLineKey(checkedLine.line)}
                checkedLine={checkedLine}
                onEdit={setEditTarget}
              />
            ))}
          </View>
        </Block>
      )}
      {editTarget && (
        <EditLineSheet
          {...editTarget}
          restaurantPhone={checkedCart.restaurant.phone}
          onClose={() => setEditTarget(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm },
});
