import {
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useDependencies } from '@/contexts/dependencies-context';
import { useSession } from '@/contexts/session-context';
import { createAddress, isZipComplete } from '@/domain/address-form';
import type { AddressFormValues } from '@/domain/address-form';
import type { Address } from '@/domain/schemas/address';
import { deleteAddress, fetchAddresses, saveAddress } from '@/services/addresses';
import { callFunction } from '@/services/call-function';
import type { FirebaseConnection } from '@/services/firebase';
import { getDinerQueryKey } from '@/services/query-client';

const getAddressesQueryKey = (uid: string | null) => getDinerQueryKey(uid, 'addresses');

function getZipQueryOptions(connection: FirebaseConnection, zip: string) {
  return queryOptions({
    queryKey: ['zip', zip],
    queryFn: async () =>
      (await callFunction(connection, 'geocodeAddress', { query: zip })).matches[0] ?? null,
    staleTime: Infinity,
    // A paused lookup would leave an offline save pending.
    networkMode: 'always',
  });
}

function sortByLabel(addresses: Address[]): Address[] {
  return [...addresses].sort((first, second) => first.label.localeCompare(second.label));
}

export function useAddresses() {
  const { connection } = useDependencies();
  const { uid } = useSession();

  return useQuery({
    queryKey: getAddressesQueryKey(uid),
    queryFn: uid ? () => fetchAddresses(connection, uid) : skipToken,
    select: sortByLabel,
  });
}

/** Looks `zip` up once it is complete. The data is null for a ZIP that does not exist. */
export function useZipMatch(zip: string) {
  const { connection } = useDependencies();
  return useQuery({ ...getZipQueryOptions(connection, zip), enabled: isZipComplete(zip) });
}

/** Returns a function that replaces the cached address `addressId`, or removes it. */
function useAddressCacheUpdate(uid: string) {
  const queryClient = useQueryClient();
  const queryKey = getAddressesQueryKey(uid);

  return (addressId: string, replacement?: Address) => {
    queryClient.setQueryData<Address[]>(queryKey, (addresses = []) =>
      addresses.filter(({ id }) => id !== addressId).concat(replacement ?? []),
    );
    void queryClient.invalidateQueries({ queryKey });
  };
}

/** The mutation resolves to the saved address, or to null when the ZIP does not exist. */
export function useSaveAddress(uid: string, addressId: string) {
  const { connection } = useDependencies();
  const queryClient = useQueryClient();
  const updateCache = useAddressCacheUpdate(uid);

  return useMutation({
    mutationFn: async (values: AddressFormValues) => {
      const match = await queryClient.fetchQuery(getZipQueryOptions(connection, values.zip));
      if (!match) return null;

      const address = createAddress(addressId, values, match);
      await saveAddress(connection, uid, address);
      updateCache(addressId, address);
      return address;
    },
  });
}

export function useDeleteAddress(uid: string, addressId: string) {
  const { connection } = useDependencies();
  const updateCache = useAddressCacheUpdate(uid);

  return useMutation({
    mutationFn: () => deleteAddress(connection, uid, addressId),
    onSuccess: () => updateCache(addressId),
  });
}
