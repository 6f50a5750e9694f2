import { NavigationContainerRefContext } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { use, useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useDependencies } from '@/contexts/dependencies-context';
import { useSession } from '@/contexts/session-context';
import { logBackgroundError } from '@/services/errors';
import { requestPermissionOnce, subscribeToNewNotifications } from '@/services/notifications';
import type { NotificationTarget } from '@/types/device-notifications';
import { listReadyReminders } from '@/utils/order-reminders';

import { useActiveOrders } from './use-orders';

const TARGET_ROUTES = { order_status: 'OrderStatus', support_reply: 'Chat' } as const;

/** Presents the diner's new notifications, except one whose screen the diner is looking at. */
export function useNotificationPresenter(): void {
  const { connection, notifications } = useDependencies();
  const { uid } = useSession();
  const navigation = use(NavigationContainerRefContext);

  const isTargetVisible = useEffectEvent(({ kind, orderId }: NotificationTarget) => {
    const route = navigation?.getCurrentRoute();
    const params: { orderId?: string } | undefined = route?.params;
    return (
      focusManager.isFocused() && route?.name === TARGET_ROUTES[kind] && params?.orderId === orderId
    );
  });

  useEffect(() => {
    if (!uid) return;
    return subscribeToNewNotifications(connection, uid, (notification) => {
      if (isTargetVisible(notification)) return;
      notifications.presentNotification(notification).catch(logBackgroundError);
    });
  }, [connection, notifications, uid]);
}

/** Opens the order or the chat of a tapped notification, once the navigator is ready. */
export function useNotificationTaps(): void {
  const { notifications } = useDependencies();
  const navigation = use(NavigationContainerRefContext);
  const isReady = useSyncExternalStore(
    (onChange) => navigation?.addListener('ready', onChange) ?? (() => undefined),
    () => navigation?.isReady(),
  );

  useEffect(() => {
    if (!isReady) return;
    return notifications.subscribeToTaps(({ kind, orderId }) =>
      navigation?.navigate(TARGET_ROUTES[kind], { orderId }),
    );
  }, [isReady, navigation, notifications]);
}

/** Keeps one reminder per order that is being prepared, and clears the device for a guest. */
export function useReadyReminders(): void {
  const { getNow, notifications } = useDependencies();
  const isGuest = useSession().status === 'guest';
  const { data: orders, dataUpdatedAt } = useActiveOrders();

  useEffect(() => {
    if (orders) void notifications.replaceReminders(listReadyReminders(orders, getNow()));
  }, [dataUpdatedAt, getNow, notifications, orders]);

  useEffect(() => {
    if (!isGuest) return;
    void notifications.replaceReminders([]);
    notifications.dismissNotifications().catch(logBackgroundError);
  }, [isGuest, notifications]);
}

/** Asks for notification permission when `isEnabled` is first true on this installation. */
export function useNotificationPermissionPrompt(isEnabled: boolean): void {
  const { notifications } = useDependencies();
  const { refetch } = useActiveOrders();

  useEffect(() => {
    if (!isEnabled) return;
    requestPermissionOnce(notifications)
      // No reminder is scheduled without permission. A refetch runs `useReadyReminders` again.
      .then((hasPrompted) => (hasPrompted ? refetch() : undefined))
      .catch(logBackgroundError);
  }, [isEnabled, notifications, refetch]);
}
