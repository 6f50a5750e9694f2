import { useSyncExternalStore } from 'react';

import { ChargePanel } from './charge-panel';
import { EmailPanel } from './email-panel';
import { ErrorToast } from './error-toast';
import { KitchenPanel } from './kitchen/kitchen-panel';
import { MenuPanel } from './menus/menu-panel';
import { PushPanel } from './push-panel';
import { SupportPanel } from './support/support-panel';

const TABS = [
  { hash: '#kitchen', label: 'Kitchen', Panel: KitchenPanel },
  { hash: '#menus', label: 'Menus', Panel: MenuPanel },
  { hash: '#support', label: 'Support', Panel: SupportPanel },
  { hash: '#email', label: 'E-mail', Panel: EmailPanel },
  { hash: '#push', label: 'Push', Panel: PushPanel },
  { hash: '#charges', label: 'Charges', Panel: ChargePanel },
] as const;

function subscribeToHash(onChange: () => void) {
  window.addEventListener('hashchange', onChange);
  return () => window.removeEventListener('hashchange', onChange);
}

export function ConsolePage() {
  const hash = useSyncExternalStore(subscribeToHash, () => window.location.hash);
  const activeTab = TABS.find((tab) => tab.hash === hash) ?? TABS[0];

  return (
    <>
      <header className="block page-header row">
        <img src="/logo.svg" alt="" width={32} height={32} />
        <h1 className="grow">
          Takewell <span className="muted">Dev console</span>
        </h1>
        <nav className="row">
          {TABS.map((tab) => (
            <a key={tab.hash} href={tab.hash} aria-current={tab === activeTab}>
              {tab.label}
            </a>
          ))}
        </nav>
      </header>
      <main className="stack">
        <activeTab.Panel />
      </main>
      <ErrorToast />
    </>
  );
}
