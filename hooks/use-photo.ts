import { useState } from 'react';

/**
 * Returns the props for a `Photo`, or undefined when `url` is absent or failed to load.
 * The state is the failed URL, so a recycled list row does not inherit a failure.
 */
export function usePhoto(
  url: string | undefined,
): { url: string; onError: () => void } | undefined {
  const [failedUrl, setFailedUrl] = useState<string>();
  return url && url !== failedUrl ? { url, onError: () => setFailedUrl(url) } : undefined;
}
