import magnifyIcon from '@iconify-icons/mdi/magnify';
import markerIcon from '@iconify-icons/mdi/map-marker-outline';
import { useFormik } from 'formik';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/tokens';
import { MAX_LOCATION_QUERY_LENGTH } from '@/domain/limits';
import type { GeocodeMatch } from '@/domain/schemas/geocoding';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useGeocodeAddress } from '@/hooks/use-geocode';

function getLookupError({ isError, data: matches }: ReturnType<typeof useGeocodeAddress>) {
  if (isError) return 'We couldn’t look that up. Check your connection and try again.';
  return matches?.length === 0 ? 'Address not found' : undefined;
}

interface AddressSearchProps {
  autoFocus: boolean;
  onSelect: (match: GeocodeMatch) => void;
}

/** Selects a single match at once, and lists several for the diner to choose from. */
export function AddressSearch({ autoFocus, onSelect }: AddressSearchProps) {
  const lookup = useGeocodeAddress();
  const form = useFormik({
    initialValues: { query: '' },
    validate: ({ query }) => (query.trim() ? {} : { query: 'Enter an address, a city or a ZIP' }),
    onSubmit: ({ query }) => lookup.mutate(query, { onSuccess: handleMatches }),
  });
  const choices = lookup.data && lookup.data.length > 1 ? lookup.data : undefined;

  useAnnouncement(choices && `${choices.length} places match. Choose one.`);

  function handleMatches([firstMatch, secondMatch]: GeocodeMatch[]) {
    if (secondMatch) Keyboard.dismiss();
    else if (firstMatch) onSelect(firstMatch);
  }

  function changeQuery(query: string) {
    lookup.reset();
    form.resetForm({ values: { query } });
  }

  return (
    <>
      <TextField
        label="Address or ZIP"
        placeholder="Street, city or ZIP"
        icon={magnifyIcon}
        value={form.values.query}
        error={form.errors.query ?? getLookupError(lookup)}
        maxLength={MAX_LOCATION_QUERY_LENGTH}
        autoCapitalize="words"
        autoComplete="postal-code"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        submitBehavior="submit"
        onChangeText={changeQuery}
        onSubmitEditing={form.submitForm}
      />
      <Button label="Find restaurants" isLoading={lookup.isPending} onPress={form.submitForm} />
      {choices && (
        <View style={styles.choices}>
          <SectionHeader title="Which one?" />
          {choices.map((match) => (
            <ListRow
              key={match.zip}
              icon={markerIcon}
              title={`${match.city}, ${match.state}`}
              subtitle={match.zip}
              onPress={() => onSelect(match)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { marginTop: SPACING.md },
});
