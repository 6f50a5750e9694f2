import { act, screen, waitFor } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { signOut } from 'firebase/auth';

import { createNotificationRecorder } from '@/dev/stand-ins/notification-recorder';
import type { NotificationRecorder } from '@/dev/stand-ins/notification-recorder';
import type { DinerNotification } from '@/domain/schemas/notification';
import type { Order } from '@/domain/schemas/order';
import { createPushSender } from '@/functions/src/messaging/push-sender';
import { listStoredKeys } from '@/services/storage/stored-values';
import type { TestAccount } from '@/test/support/accounts';
import { backend } from '@/test/support/backend';
import { createDinerWithOrder, updateOrder } from '@/test/support/diner-orders';
import { buildOrder, writeOrder } from '@/test/support/order-builders';

import { closeApp, renderApp } from './support/render-app';

const pushSender = createPushSender(backend.firestore, () => new Date());

function sendPush(order: Order, id: string, kind: DinerNotification['kind'] = 'order_status') {
  return pushSender.sendPush({
    id,
    kind,
    userId: order.userId,
    orderId: order.id,
    title: id,
    body: id,
  });
}

/** Starts the app, and waits until it has read the notifications that already exist. */
async function startApp(account: TestAccount, path?: string) {
  const recorder = createNotificationRecorder();
  const { connection } = await renderApp({
    account,
    path,
    dependencies: { notifications: recorder },
  });
  await waitFor(async () =>
    expect(await listStoredKeys(`diner/${account.id}/seen-notification-ids`)).toHaveLength(1),
  );
  return { recorder, connection };
}

async function startAppWithReminder() {
  const { account, order } = await createDinerWithOrder({ status: 'accepted' });
  const app = await startApp(account);
  await waitFor(() => expect(app.recorder.reminders).toHaveLength(1));
  return { ...app, order };
}

const listPresentedIds = (recorder: NotificationRecorder) => recorder.presented.map(({ id }) => id);

describe('presentation', () => {
  test('presents a new notification, and none from before sign-in', async () => {
    const { account, order } = await createDinerWithOrder();
    await sendPush(order, 'old-reply', 'support_reply');
    const { recorder } = await startApp(account);

    await sendPush(order, 'accepted');

    await waitFor(() => expect(listPresentedIds(recorder)).toEqual(['accepted']));
  });

  test('after a restart, presents only the newest status that it missed', async () => {
    const { account, order } = await createDinerWithOrder();
    const firstRun = await startApp(account);
    await sendPush(order, 'reply', 'support_reply');
    await waitFor(() => expect(firstRun.recorder.presented).toHaveLength(1));
    await closeApp();
    await sendPush(order, 'accepted');
    await sendPush(order, 'ready');

    const { recorder } = await startApp(account);

    await waitFor(() => expect(listPresentedIds(recorder)).toEqual(['ready']));
  });

  test('does not present the status of the order that is on screen', async () => {
    const { account, order } = await createDinerWithOrder();
    const { recorder } = await startApp(account, `order/${order.id}`);

    await sendPush(order, 'accepted');
    await sendPush(order, 'reply', 'support_reply');

    await waitFor(() => expect(listPresentedIds(recorder)).toEqual(['reply']));
  });
});

describe('a tap', () => {
  test('opens its order without showing the order that was open', async () => {
    const { account, order } = await createDinerWithOrder();
    const { recorder } = await startApp(account, `order/${order.id}`);
    await screen.findByText(order.number);
    const tappedOrder = await writeOrder(backend.firestore, buildOrder({ userId: account.id }));

    act(() => recorder.tapNotification({ kind: 'order_status', orderId: tappedOrder.id }));

    expect(screen.queryByText(order.number)).not.toBeOnTheScreen();
    expect(await screen.findByText(tappedOrder.number)).toBeOnTheScreen();
  });

  test('that launches the app opens the chat of a support reply', async () => {
    const { account, order } = await createDinerWithOrder();
    const recorder = createNotificationRecorder();
    recorder.tapNotification({ kind: 'support_reply', orderId: order.id });

    await renderApp({ account, dependencies: { notifications: recorder } });

    expect(await screen.findByRole('heading', { name: `Order ${order.number}` })).toBeOnTheScreen();
  });
});

describe('the reminder', () => {
  test('moves with the estimate', async () => {
    const { recorder, order } = await startAppWithReminder();

    await updateOrder(order, { estReadyAt: addMinutes(order.estReadyAt, 15) });

    await waitFor(() =>
      expect(recorder.reminders).toMatchObject([{ triggerAt: addMinutes(order.estReadyAt, 10) }]),
    );
  });

  test('is removed when the order is cancelled', async () => {
    const { recorder, order } = await startAppWithReminder();

    await updateOrder(order, { status: 'cancelled' });

    await waitFor(() => expect(recorder.reminders).toEqual([]));
  });

  test('is removed when the diner signs out', async () => {
    const { recorder, connection } = await startAppWithReminder();

    await signOut(connection.auth);

    await waitFor(() => expect(recorder.reminders).toEqual([]));
  });
});

describe('permission', () => {
  test('is not requested at launch', async () => {
    const { recorder } = await startAppWithReminder();

    expect(recorder.permissionRequestCount).toBe(0);
  });

  test('is requested after the first order, and not after the next', async () => {
    const { account, order } = await createDinerWithOrder();
    const path = `order/${order.id}?isJustPlaced=true`;
    const firstRun = await startApp(account, path);
    await waitFor(() => expect(firstRun.recorder.permissionRequestCount).toBe(1));

    const { recorder } = await startApp(account, path);
    await screen.findByRole('heading', { name: 'Order placed!' });
    await closeApp();

    expect(recorder.permissionRequestCount).toBe(0);
  });
});
