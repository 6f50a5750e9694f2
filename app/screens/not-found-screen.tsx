import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackHeader } from '@/components/ui/stack-header';
import type { RootScreenProps } from '@/types/routes';

export function NotFoundScreen({ navigation }: RootScreenProps<'NotFound'>) {
  return (
    <Screen>
      <StackHeader title="Takewell" />
      <ScreenScrollView>
        <EmptyState
          illustration="map"
          title="We can’t find that page"
          message="The link may be old or incomplete."
          action={{
            label: 'Browse restaurants',
            onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
