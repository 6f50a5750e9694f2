import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackHeader } from '@/components/ui/stack-header';
import { useOpenTab } from '@/hooks/use-open-tab';

export function NotFoundScreen() {
  const openTab = useOpenTab();

  return (
    <Screen>
      <StackHeader title="Takewell" />
      <ScreenScrollView>
        <EmptyState
          illustration="map"
          title="We can’t find that page"
          message="The link may be old or incomplete."
          action={{ label: 'Browse restaurants', onPress: () => openTab('Discover') }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
