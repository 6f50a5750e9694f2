import { StyleSheet, View } from 'react-native';

import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { SIZES, SPACING } from '@/constants/tokens';
import type { MenuItem } from '@/domain/schemas/menu';
import type { usePhoto } from '@/hooks/use-photo';
import { formatMoney } from '@/utils/format-number';

interface ItemHeaderProps {
  item: MenuItem;
  photo: ReturnType<typeof usePhoto>;
  photoHeight: number;
}

export function ItemHeader({ item, photo, photoHeight }: ItemHeaderProps) {
  return (
    <>
      {photo && <Photo {...photo} style={[styles.photo, { height: photoHeight }]} />}
      <View style={[styles.titleRow, !photo && styles.besideCloseButton]}>
        <Text role="heading" variant="title" style={styles.title}>
          {item.name}
        </Text>
        <Text variant="heading" isTabular>
          {formatMoney(item.priceCents)}
        </Text>
      </View>
      {item.description !== '' && (
        <Text variant="small" color="textSecondary">
          {item.description}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { marginHorizontal: -SPACING.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.md,
    marginTop: SPACING.lg,
    marginBottom: SPACING.xs,
  },
  besideCloseButton: { marginTop: SPACING.xl, marginRight: SIZES.button },
  title: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
