import trashIcon from '@iconify-icons/mdi/trash-can-outline';
import { randomUUID } from 'expo-crypto';
import { useFormik } from 'formik';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FormSheet } from '@/components/ui/sheet/form-sheet';
import { TextButton } from '@/components/ui/text-button';
import { useSession } from '@/contexts/session-context';
import { suggestAddressLabel, validateAddressForm } from '@/domain/address-form';
import type { AddressFormValues } from '@/domain/address-form';
import { formatPhone } from '@/domain/phone';
import type { Address } from '@/domain/schemas/address';
import { useAddresses, useSaveAddress } from '@/hooks/use-addresses';
import { useIsOnline } from '@/hooks/use-is-online';
import { useProfile } from '@/hooks/use-profile';

import { AddressFields } from './address-fields';
import { DeleteAddressSheet } from './delete-address-sheet';

interface AddressFormProps {
  /** The address to edit. Without it, the sheet adds one. */
  address?: Address;
  isPhoneRequired?: boolean;
  /** Called before `onClose`, when `useAddresses` already has the saved address. */
  onSaved?: (address: Address) => void;
  onClose: () => void;
}

export function AddressSheet({ isOpen, ...formProps }: AddressFormProps & { isOpen: boolean }) {
  const { uid } = useSession();
  return isOpen && uid ? <OpenAddressSheet {...formProps} uid={uid} /> : null;
}

function OpenAddressSheet({
  uid,
  address,
  isPhoneRequired = false,
  onSaved,
  onClose,
}: AddressFormProps & { uid: string }) {
  // One id for every attempt, so that a retry after a lost response creates no duplicate.
  const [addressId] = useState(() => address?.id ?? randomUUID());
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isOnline = useIsOnline();
  const save = useSaveAddress(uid, addressId);
  const form = useFormik<AddressFormValues>({
    initialValues: useInitialValues(address, isPhoneRequired),
    validate: (values) => validateAddressForm(values, { isPhoneRequired }),
    onSubmit: (values) =>
      save.mutate(values, {
        onSuccess: (savedAddress) => {
          if (!savedAddress) return;
          onSaved?.(savedAddress);
          onClose();
        },
      }),
  });

  return (
    <>
      <FormSheet
        title={address ? 'Edit address' : 'Add an address'}
        form={form}
        mutation={save}
        submitLabel="Save address"
        subject="this address"
        onClose={onClose}
      >
        <AddressFields form={form} isPhoneRequired={isPhoneRequired} />
        {address && (
          <TextButton
            label="Delete address"
            icon={trashIcon}
            color="errorText"
            isDisabled={!isOnline || save.isPending}
            onPress={() => setIsConfirmingDelete(true)}
            style={styles.deleteButton}
          />
        )}
      </FormSheet>
      {address && isConfirmingDelete && (
        <DeleteAddressSheet
          uid={uid}
          address={address}
          onDeleted={onClose}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}

function useInitialValues(
  address: Address | undefined,
  isPhoneRequired: boolean,
): AddressFormValues {
  const { data: addresses = [] } = useAddresses();
  const { data: profile } = useProfile();
  const defaultPhone = !address || isPhoneRequired ? profile?.phone : undefined;

  return {
    label: address?.label ?? suggestAddressLabel(addresses),
    line1: address?.line1 ?? '',
    line2: address?.line2 ?? '',
    zip: address?.zip ?? '',
    phone: formatPhone(address?.phone ?? defaultPhone ?? ''),
  };
}

const styles = StyleSheet.create({
  deleteButton: { alignSelf: 'flex-start' },
});
