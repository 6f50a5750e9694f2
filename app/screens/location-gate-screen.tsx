import crosshairsIcon from '@iconify-icons/mdi/crosshairs-gps';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FoodCollage } from '@/components/location/food-collage';
import { LocationSheet } from '@/components/location/location-sheet';
import { Button } from '@/components/ui/button';
import { Logo } from '@/components/ui/logo';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/tokens';
import { useLocation } from '@/contexts/location-context';
import { useRequestPosition } from '@/hooks/use-device-position';
import type { PositionFailure } from '@/services/device-location';

export function LocationGateScreen() {
  const insets = useSafeAreaInsets();
  const { setLocation } = useLocation();
  const [sheet, setSheet] = useState<{ failure?: PositionFailure } | null>(null);
  const { requestPosition, isLocating } = useRequestPosition({
    onLocate: setLocation,
    onFailure: (failure) => setSheet({ failure }),
  });

  return (
    <Screen background="surface">
      <ScrollView
        alwaysBounceVertical={false}
        style={{ marginTop: insets.top }}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
      >
        <FoodCollage />
        <View style={styles.section}>
          <Logo />
          <Text role="heading" variant="display">
            {'Local takeout.\nNo hidden fees.'}
          </Text>
          <Text color="textSecondary">
            Share your location to see the independent restaurants near you.
          </Text>
        </View>
        <View style={styles.section}>
          <Button
            label="Continue"
            icon={crosshairsIcon}
            isLoading={isLocating}
            onPress={requestPosition}
          />
          <Button
            label="Enter an address or ZIP"
            variant="secondary"
            onPress={() => setSheet({})}
          />
        </View>
      </ScrollView>
      {sheet && <LocationSheet initialFailure={sheet.failure} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.xl, paddingTop: SPACING.md },
  section: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
});
