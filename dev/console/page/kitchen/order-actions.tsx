import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getNextStatus } from '@/dev/kitchen/auto-advance';
import { isTransitionAllowed } from '@/domain/order-status';
import type { Order } from '@/domain/schemas/order';

import { consoleClient } from '../api';

const ACTION_LABELS = {
  accepted: 'Accept',
  ready: 'Mark ready',
  out_for_delivery: 'Send out',
  completed: 'Complete',
};

export function OrderActions({ order }: { order: Order }) {
  const { mutate: sendStatus, isPending } = useMutation({ mutationFn: consoleClient.sendStatus });
  const [isCancelFormOpen, setIsCancelFormOpen] = useState(false);
  const nextStatus = getNextStatus(order);
  const isCancellable = isTransitionAllowed({
    mode: order.mode,
    fromStatus: order.status,
    toStatus: 'cancelled',
    actor: 'restaurant',
  });

  function cancelOrder(formData: FormData) {
    sendStatus({ orderId: order.id, status: 'cancelled', reason: String(formData.get('reason')) });
  }

  if (!nextStatus) return null;
  if (isCancelFormOpen && isCancellable) {
    return (
      <form className="stack" action={cancelOrder}>
        <label className="stack muted">
          Reason, shown to the diner
          <input name="reason" defaultValue="We ran out of an ingredient." required autoFocus />
        </label>
        <div className="row">
          <button className="destructive grow" disabled={isPending}>
            Cancel and refund
          </button>
          <button type="button" onClick={() => setIsCancelFormOpen(false)}>
            Keep
          </button>
        </div>
      </form>
    );
  }
  return (
    <div className="row">
      <button
        className="primary grow"
        disabled={isPending}
        onClick={() => sendStatus({ orderId: order.id, status: nextStatus })}
      >
        {ACTION_LABELS[nextStatus]}
      </button>
      {isCancellable && <button onClick={() => setIsCancelFormOpen(true)}>Cancel…</button>}
    </div>
  );
}
