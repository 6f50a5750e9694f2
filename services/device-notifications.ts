import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notificationSchema } from '@/domain/schemas/notification';
import type {
  DeviceNotifications,
  LocalNotification,
  Reminder,
} from '@/types/device-notifications';

import { logBackgroundError } from './errors';

const CHANNEL_ID = 'orders';

const targetSchema = notificationSchema.pick({ kind: true, orderId: true });

/** Android shows neither the permission prompt nor a notification until its channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Order updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function scheduleNotification(
  { id, title, body, kind, orderId }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted) return;

  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { kind, orderId }, sound: true },
    trigger,
  });
}

async function rescheduleReminders(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const reminder of reminders) {
    await scheduleNotification(reminder, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: reminder.triggerAt,
      channelId: CHANNEL_ID,
    });
  }
}

export function createDeviceNotifications(): DeviceNotifications {
  let reminderQueue = Promise.resolve();

  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      await createChannel();
      await Notifications.requestPermissionsAsync();
    },

    presentNotification: (notification) =>
      scheduleNotification(notification, { channelId: CHANNEL_ID }),

    replaceReminders(reminders) {
      reminderQueue = reminderQueue
        .then(() => rescheduleReminders(reminders))
        .catch(logBackgroundError);
      return reminderQueue;
    },

    dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),

    subscribeToTaps(onTap) {
      function handleResponse(response: Notifications.NotificationResponse | null) {
        const target = targetSchema.safeParse(response?.notification.request.content.data);
        if (!target.success) return;
        Notifications.clearLastNotificationResponse();
        onTap(target.data);
      }

      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
