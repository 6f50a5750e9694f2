/** "1820 SW 6th Ave, Portland, OR 97201" is "1820 SW 6th Ave". */
export function formatStreet(address: string): string {
  return address.replace(/,.*/, '');
}
