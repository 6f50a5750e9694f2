import { MAX_ADDRESS_FIELD_LENGTH } from './limits';
import { getPhoneError, parsePhone } from './phone';
import { addressSchema } from './schemas/address';
import type { Address } from './schemas/address';
import type { GeocodeMatch } from './schemas/geocoding';

/** The text of each field. The city, state and coordinates come from `zip`. */
export interface AddressFormValues {
  label: string;
  line1: string;
  line2: string;
  zip: string;
  phone: string;
}

type AddressFormErrors = Partial<Record<keyof AddressFormValues, string>>;

const SUGGESTED_LABELS = ['Home', 'Work'];

export function isZipComplete(zip: string): boolean {
  return addressSchema.shape.zip.safeParse(zip).success;
}

/** Returns the first common label that none of `addresses` has. */
export function suggestAddressLabel(addresses: Pick<Address, 'label'>[]): string {
  const usedLabels = addresses.map(({ label }) => label.toLowerCase());
  return SUGGESTED_LABELS.find((label) => !usedLabels.includes(label.toLowerCase())) ?? 'Other';
}

export function validateAddressForm(
  values: AddressFormValues,
  { isPhoneRequired }: { isPhoneRequired: boolean },
): AddressFormErrors {
  const errors: AddressFormErrors = {};
  if (!values.label.trim()) errors.label = 'Name this address, like Home or Work';
  if (!values.line1.trim()) errors.line1 = 'Enter the street and number';
  if (!isZipComplete(values.zip)) errors.zip = 'Enter all 5 digits';

  for (const field of ['label', 'line1', 'line2'] as const) {
    if (values[field].trim().length > MAX_ADDRESS_FIELD_LENGTH) {
      errors[field] = `Use up to ${MAX_ADDRESS_FIELD_LENGTH} characters`;
    }
  }

  if (values.phone.trim()) {
    const phoneError = getPhoneError(values.phone);
    if (phoneError) errors.phone = phoneError;
  } else if (isPhoneRequired) {
    errors.phone = 'Enter a number that the driver can call';
  }
  return errors;
}

/** Removes the ", City, ST 97201" that ends a pasted or autofilled full address. */
function removeLocality(line1: string, { city, state }: GeocodeMatch): string {
  const segments = line1.split(',').map((segment) => segment.trim());
  const cityIndex = segments.findIndex((segment, index) => {
    const text = segment.replace(/\s+[\d-]+$/, '').toLowerCase();
    return index > 0 && [city.toLowerCase(), `${city} ${state}`.toLowerCase()].includes(text);
  });
  return segments.slice(0, Math.max(cityIndex, 0)).join(', ') || line1;
}

/** Converts validated `values` and the match for their ZIP to the address with the given `id`. */
export function createAddress(id: string, values: AddressFormValues, match: GeocodeMatch): Address {
  return addressSchema.parse({
    ...match,
    id,
    label: values.label.trim(),
    line1: removeLocality(values.line1.trim(), match),
    line2: values.line2.trim() || undefined,
    phone: parsePhone(values.phone),
  });
}
