import type { NamedCartLine } from '@/domain/schemas/cart';
import type { Order, OrderStatus } from '@/domain/schemas/order';
import { calculateLineCents } from '@/domain/totals';
import { formatAddressLines } from '@/utils/format-address';
import { formatCardName } from '@/utils/format-card';
import { formatMoney } from '@/utils/format-number';
import { formatZonedTime } from '@/utils/format-time';

import { renderEmail } from '../messaging/email-layout';
import type { EmailSection } from '../messaging/email-layout';
import type { Email } from '../messaging/email-sender';
import { buildOrderNotice } from './order-notice';

const MODE_LABELS = { pickup: 'Pickup', curbside: 'Curbside', delivery: 'Delivery' };

/** Returns the receipt for `placed`, and a short notice for any other `status`. */
export function buildOrderEmail(order: Order, status: OrderStatus): Email {
  const { title, body } = buildOrderNotice(order, status);
  const isReceipt = status === 'placed';
  return renderEmail({
    to: order.diner.email,
    subject: `${isReceipt ? 'Your receipt' : title}: ${order.restaurant.name}, order ${order.number}`,
    heading: title,
    sections: [
      { kind: 'paragraph', text: body },
      { kind: 'code', label: 'Order number', value: order.number },
      ...(isReceipt ? buildReceiptRows(order) : []),
    ],
  });
}

function buildReceiptRows(order: Order): EmailSection[] {
  const { card, deliveryFeeCents } = order;
  return [
    buildFulfillmentRow(order),
    ...order.lines.map(buildLineRow),
    buildAmountRow('Subtotal', order.subtotalCents),
    buildAmountRow('Tax', order.taxCents),
    ...(deliveryFeeCents > 0 ? [buildAmountRow('Delivery fee', deliveryFeeCents)] : []),
    buildAmountRow('Tip', order.tipCents),
    { ...buildAmountRow('Total', order.totalCents), isEmphasized: true },
    { kind: 'row', label: 'Paid with', value: card ? formatCardName(card) : 'Google Pay' },
  ];
}

function buildFulfillmentRow({ mode, scheduledFor, restaurant, deliveryAddress }: Order) {
  return {
    kind: 'row',
    label: MODE_LABELS[mode],
    value: scheduledFor ? formatZonedTime(scheduledFor, restaurant.timezone) : 'ASAP',
    detail: deliveryAddress ? formatAddressLines(deliveryAddress) : restaurant.address,
  } as const;
}

function buildLineRow(line: NamedCartLine): EmailSection {
  const details = line.note ? [...line.optionNames, `“${line.note}”`] : line.optionNames;
  return {
    ...buildAmountRow(`${line.qty} × ${line.itemName}`, calculateLineCents(line)),
    detail: details.join(' · '),
  };
}

function buildAmountRow(label: string, amountCents: number) {
  return { kind: 'row', label, value: formatMoney(amountCents) } as const;
}
