import { openURL } from 'expo-linking';

import { useDependencies } from '@/contexts/dependencies-context';
import { useToast } from '@/contexts/toast-context';

export function useLegalLinks() {
  const { config } = useDependencies();
  const { showToast } = useToast();

  function openLink(url: string) {
    openURL(url).catch(() => {
      showToast({
        tone: 'error',
        message: `We couldn’t open a browser. You can read it at ${url}`,
      });
    });
  }

  return {
    openPrivacyPolicy: () => openLink(config.privacyUrl),
    openTerms: () => openLink(config.termsUrl),
  };
}
