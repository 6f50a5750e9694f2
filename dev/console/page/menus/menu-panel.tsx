import { useMutation, useQuery } from '@tanstack/react-query';

import type { Restaurant } from '@/domain/schemas/restaurant';
import { describeOpenStatus } from '@/utils/format-open-status';

import { consoleClient } from '../api';
import { MasterDetail } from '../master-detail';
import { Switch } from '../switch';
import { ItemControls } from './item-controls';

function RestaurantControls({ restaurant }: { restaurant: Restaurant }) {
  const restaurantId = restaurant.id;
  const { data: categories = [] } = useQuery({
    queryKey: ['menu', restaurantId],
    queryFn: () => consoleClient.getMenu(restaurantId),
  });
  const { mutate: sendAvailability } = useMutation({ mutationFn: consoleClient.sendAvailability });

  return (
    <>
      <div className="row">
        <div className="grow">
          <h2>{restaurant.name}</h2>
          <p className="muted">{restaurant.address}</p>
        </div>
        <Switch
          label="Accepting orders"
          isChecked={restaurant.acceptingOrders}
          onChange={(acceptingOrders) => sendAvailability({ restaurantId, acceptingOrders })}
        />
      </div>
      <p className="inset">Click an option to mark it sold out, and again to restock it.</p>
      {categories.map((category) => (
        <div key={category.id} className="menu-category">
          <h3>{category.name}</h3>
          {category.items.map((item) => (
            <ItemControls key={item.id} restaurantId={restaurantId} item={item} />
          ))}
        </div>
      ))}
    </>
  );
}

export function MenuPanel() {
  const { data: restaurants = [], dataUpdatedAt } = useQuery({
    queryKey: ['restaurants'],
    queryFn: consoleClient.listRestaurants,
  });

  return (
    <MasterDetail
      entries={restaurants}
      describeEntry={(restaurant) => ({
        title: restaurant.name,
        subtitle: describeOpenStatus(restaurant, new Date(dataUpdatedAt)).label,
      })}
      renderDetail={(restaurant) => <RestaurantControls restaurant={restaurant} />}
    />
  );
}
