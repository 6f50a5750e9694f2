import { useWindowDimensions } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { ChoiceTile } from '@/components/ui/choice-tile';
import { FULFILLMENT_MODES } from '@/constants/fulfillment-modes';
import { useCartActions } from '@/contexts/cart-context';
import { isModeAvailable } from '@/domain/checkout-form';
import { fulfillmentModeSchema } from '@/domain/schemas/cart';
import type { Checkout } from '@/hooks/use-checkout';
import { formatModeDetail, formatRangeNotice } from '@/utils/format-checkout-mode';

/** At a font scale of 1, three tiles fit one row of a 320-point screen. */
const MIN_TILE_WIDTH = 80;

export function ModePicker({ checkout }: { checkout: Checkout }) {
  const { restaurant } = checkout.cart;
  const { mode: selectedMode, address } = checkout.choices;
  const { setMode } = useCartActions();
  const tileStyle = { flexBasis: MIN_TILE_WIDTH * useWindowDimensions().fontScale };
  const rangeNotice = address && formatRangeNotice(restaurant, address);

  async function selectMode(mode: typeof selectedMode) {
    setMode(mode);
    if (mode !== 'delivery') return;
    const { data: loadedAddresses, refetch } = checkout.addressesQuery;
    const addresses = loadedAddresses ?? (await refetch({ cancelRefetch: false })).data;
    if (addresses?.length === 0) checkout.openSheet('new_address');
  }

  return (
    <>
      <ChoiceGroup aria-label="How to get your order">
        {fulfillmentModeSchema.options.map((mode) => {
          const isAvailable = isModeAvailable(restaurant, mode, address);
          return (
            <ChoiceTile
              key={mode}
              title={FULFILLMENT_MODES[mode].label}
              subtitle={formatModeDetail(restaurant, mode, isAvailable)}
              isSelected={isAvailable && mode === selectedMode}
              isDisabled={!isAvailable}
              onPress={() => void selectMode(mode)}
              style={tileStyle}
            />
          );
        })}
      </ChoiceGroup>
      {!restaurant[selectedMode] && (
        <Banner message={`${restaurant.name} no longer offers ${selectedMode}.`} />
      )}
      {rangeNotice !== undefined && (
        <Banner
          tone={selectedMode === 'delivery' ? 'warning' : 'neutral'}
          icon={FULFILLMENT_MODES.delivery.icon}
          message={rangeNotice}
          action={{ label: 'Try another address', onPress: () => checkout.openSheet('address') }}
        />
      )}
    </>
  );
}
