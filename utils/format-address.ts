import type { DeliveryAddress } from '@/domain/schemas/address';

/** "1820 SW 6th Ave, Portland, OR 97201" is "1820 SW 6th Ave". */
export function formatStreet(address: string): string {
  return address.replace(/,.*/, '');
}

/** "1500 SW 5th Ave, Apt 4B". */
export function formatAddressLines({ line1, line2 }: DeliveryAddress): string {
  return line2 ? `${line1}, ${line2}` : line1;
}
