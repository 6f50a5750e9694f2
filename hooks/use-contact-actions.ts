import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { useToast } from '@/contexts/toast-context';
import { formatPhone, parsePhone } from '@/domain/phone';
import { logBackgroundError } from '@/services/errors';

/** Opens the phone, mail or maps app. When that fails, a toast offers to copy the contact. */
export function useContactActions() {
  const { showToast } = useToast();

  async function copyContact(contact: string) {
    await setStringAsync(contact);
    showToast({ message: `Copied ${contact}`, tone: 'success' });
  }

  function openContactUrl(url: string, contact: string, failureMessage: string) {
    openURL(url).catch(() =>
      showToast({
        message: failureMessage,
        action: { label: 'Copy', onPress: () => copyContact(contact).catch(logBackgroundError) },
      }),
    );
  }

  function callPhone(phone: string) {
    const url = `tel:${parsePhone(phone) ?? encodeURI(phone)}`;
    const contact = formatPhone(phone);
    // iOS also rejects when the diner cancels its call prompt, so the message names no cause.
    openContactUrl(url, contact, `The call didn’t start. The number is ${contact}.`);
  }

  function sendEmail(address: string, subject: string) {
    const url = `mailto:${address}?subject=${encodeURIComponent(subject)}`;
    openContactUrl(url, address, `We couldn’t open a mail app. Write to ${address}.`);
  }

  function openDirections({ address }: { address: string }) {
    const urlPrefix = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';
    const url = urlPrefix + encodeURIComponent(address);
    openContactUrl(url, address, `We couldn’t open a maps app. The address is ${address}.`);
  }

  return { callPhone, sendEmail, openDirections };
}
