import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Photo } from '@/components/ui/photo';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { useItemQuantity } from '@/contexts/cart-context';
import { isItemAvailable } from '@/domain/options';
import type { MenuItem } from '@/domain/schemas/menu';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePhoto } from '@/hooks/use-photo';
import { formatMoney } from '@/utils/format-number';

import { AddButton } from './add-button';
import { useMenuActions } from './menu-actions-provider';

export const ITEM_PHOTO_SIZE = 100;

/** Memoized, so that a list update renders only the rows whose item changed. */
export const MenuItemRow = memo(function MenuItemRow({ item }: { item: MenuItem }) {
  const { restaurantId, openItem, addItem } = useMenuActions();
  const quantityInCart = useItemQuantity(restaurantId, item.id);
  const isOnline = useIsOnline();
  const photo = usePhoto(item.photoUrl);

  const isAvailable = isItemAvailable(item);
  const textColor = isAvailable ? 'text' : 'textSecondary';
  const price = formatMoney(item.priceCents);
  const optionsLabel = item.optionGroups.length > 0 ? 'Options' : undefined;
  const tagLabel = isAvailable ? optionsLabel : 'Sold out';

  return (
    <View>
      <Touchable
        aria-label={[item.name, item.description, price, tagLabel].filter(Boolean).join(', ')}
        isDisabled={!isAvailable}
        onPress={() => openItem(item)}
        style={[styles.content, !photo && styles.textOnlyContent]}
      >
        <View style={styles.labels}>
          <Text variant="bodyStrong" color={textColor}>
            {item.name}
          </Text>
          {item.description !== '' && (
            <Text variant="small" color="textSecondary" numberOfLines={2}>
              {item.description}
            </Text>
          )}
          <View style={styles.priceRow}>
            <Text variant="smallStrong" color={textColor} isTabular>
              {price}
            </Text>
            {tagLabel !== undefined && <Tag label={tagLabel} />}
          </View>
        </View>
        {photo && <Photo {...photo} style={[styles.photo, !isAvailable && styles.soldOutPhoto]} />}
      </Touchable>
      {isAvailable && (
        <AddButton
          item={item}
          quantityInCart={quantityInCart}
          isOverPhoto={photo !== undefined}
          isDisabled={!isOnline}
          onPress={() => addItem(item)}
          style={styles.addButton}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  textOnlyContent: { paddingRight: SIZES.button + SPACING.sm },
  labels: { flex: 1, gap: SPACING.xs },
  priceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, minHeight: 24 },
  photo: {
    alignSelf: 'flex-end',
    width: ITEM_PHOTO_SIZE,
    height: ITEM_PHOTO_SIZE,
    borderRadius: RADII.control,
  },
  soldOutPhoto: { opacity: 0.45, filter: 'grayscale(1)' },
  addButton: { position: 'absolute', right: 10, bottom: 6 },
});
