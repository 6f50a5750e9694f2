import { useNavigation } from '@react-navigation/native';

import { AccountLinks } from '@/components/account/account-links';
import { AddressesBlock } from '@/components/account/addresses/addresses-block';
import { CardsBlock } from '@/components/account/cards/cards-block';
import { ProfileRow } from '@/components/account/profile-row';
import { EmptyState } from '@/components/ui/empty-state';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { TabHeader } from '@/components/ui/tab-header';
import { useSession } from '@/contexts/session-context';
import { useRefreshAccount } from '@/hooks/use-account';
import { useIsOnline } from '@/hooks/use-is-online';

export function AccountScreen() {
  const navigation = useNavigation();
  const isGuest = useSession().status === 'guest';
  const isOnline = useIsOnline();
  const refreshAccount = useRefreshAccount();

  return (
    <Screen>
      <TabHeader title="Account">
        {!isGuest && <ProfileRow />}
        {!isOnline && (
          <OfflineBanner
            message={isGuest ? 'Reconnect to sign in.' : 'Reconnect to make changes.'}
          />
        )}
      </TabHeader>
      {isGuest ? (
        <ScreenScrollView key="guest">
          <EmptyState
            illustration="waving-hand"
            title="Welcome to Takewell"
            message="Sign in to save your cards, track orders and reorder your favorites."
            action={{ label: 'Sign in or sign up', onPress: () => navigation.navigate('SignIn') }}
          />
          <AccountLinks />
        </ScreenScrollView>
      ) : (
        <ScreenScrollView refreshControl={<PullToRefresh onRefresh={refreshAccount} />}>
          <CardsBlock />
          <AddressesBlock />
          <AccountLinks />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
