import { useMutation, useQuery } from '@tanstack/react-query';

import { consoleClient } from '../api';
import { EmptyState } from '../empty-state';
import { Switch } from '../switch';
import { useKitchenOrders } from '../use-kitchen-orders';
import { OrderCard } from './order-card';

function AutoAdvanceControl() {
  const { data: setting } = useQuery({
    queryKey: ['autoAdvance'],
    queryFn: consoleClient.getAutoAdvance,
  });
  const { mutate: setAutoAdvance } = useMutation({ mutationFn: consoleClient.setAutoAdvance });
  if (!setting) return null;

  return (
    <section className="block row">
      <div className="grow">
        <h2>Kitchen orders</h2>
        <p className="muted">
          {setting.isEnabled
            ? `Orders advance every ${setting.stepSeconds} seconds. Curbside waits for “I’m here”, and a scheduled order for its time.`
            : 'Orders wait for you. One that nobody accepts is cancelled at its deadline.'}
        </p>
      </div>
      <Switch
        label="Auto-advance"
        isChecked={setting.isEnabled}
        onChange={(isEnabled) => setAutoAdvance({ ...setting, isEnabled })}
      />
    </section>
  );
}

export function KitchenPanel() {
  const orders = useKitchenOrders();

  return (
    <>
      <AutoAdvanceControl />
      {orders?.length === 0 && (
        <EmptyState
          illustration="takeout-box"
          title="No orders yet"
          message="Place one in the app, at any demo restaurant."
        />
      )}
      <div className="card-grid">
        {orders?.toReversed().map((order) => (
          <OrderCard key={order.id} order={order} />
        ))}
      </div>
    </>
  );
}
