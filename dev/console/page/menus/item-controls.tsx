import { useMutation } from '@tanstack/react-query';

import type { MenuItem } from '@/domain/schemas/menu';

import { consoleClient } from '../api';
import { Switch } from '../switch';
import { PriceForm } from './price-form';

export function ItemControls({ restaurantId, item }: { restaurantId: string; item: MenuItem }) {
  const { mutate: sendAvailability } = useMutation({ mutationFn: consoleClient.sendAvailability });

  return (
    <div role="group" aria-label={item.name} className="list-row">
      <div className="row">
        <strong className="grow">{item.name}</strong>
        <PriceForm restaurantId={restaurantId} item={item} />
        <Switch
          label="In stock"
          isChecked={item.available}
          onChange={(available) =>
            sendAvailability({ restaurantId, items: [{ id: item.id, available }] })
          }
        />
      </div>
      {item.optionGroups.map((group) => (
        <div key={group.id} className="row option-group">
          <span className="muted">{group.name}</span>
          {group.options.map(({ id, name, available }) => (
            <button
              key={id}
              aria-pressed={!available}
              title={available ? 'Mark sold out' : 'Put back in stock'}
              onClick={() =>
                sendAvailability({ restaurantId, options: [{ id, available: !available }] })
              }
            >
              {available ? name : `${name} · Sold out`}
            </button>
          ))}
        </div>
      ))}
    </div>
  );
}
