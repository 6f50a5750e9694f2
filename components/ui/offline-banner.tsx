import wifiOffIcon from '@iconify-icons/mdi/wifi-off';

import { Banner } from './banner';

interface OfflineBannerProps {
  /** What being offline means on this screen. */
  message: string;
}

export function OfflineBanner(props: OfflineBannerProps) {
  return <Banner icon={wifiOffIcon} title="You’re offline." {...props} />;
}
