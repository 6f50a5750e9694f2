import type { DinerNotification } from '@/domain/schemas/notification';

/** What a tap opens: the order for `order_status`, and its chat for `support_reply`. */
export type NotificationTarget = Pick<DinerNotification, 'kind' | 'orderId'>;

export type LocalNotification = Omit<DinerNotification, 'createdAt'>;

export interface Reminder extends LocalNotification {
  triggerAt: Date;
}

export interface DeviceNotifications {
  /** Shows the system prompt, if the system still allows one. Resolves when it closes. */
  requestPermission(): Promise<void>;
  /** Shows `notification` now. Does nothing without permission. */
  presentNotification(notification: LocalNotification): Promise<void>;
  /** Makes `reminders` the only scheduled notifications. Calls take effect in call order. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Removes the app's notifications from the notification centre. */
  dismissNotifications(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  subscribeToTaps(onTap: (target: NotificationTarget) => void): () => void;
}
