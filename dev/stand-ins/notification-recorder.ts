import type {
  DeviceNotifications,
  LocalNotification,
  NotificationTarget,
  Reminder,
} from '@/types/device-notifications';

export interface NotificationRecorder extends DeviceNotifications {
  permissionRequestCount: number;
  presented: LocalNotification[];
  reminders: Reminder[];
  /** Simulates a tap. Without a subscriber it is kept for the next one, as on a cold start. */
  tapNotification(target: NotificationTarget): void;
}

/** Returns a stand-in for the device's notifications that records what a phone would show. */
export function createNotificationRecorder(): NotificationRecorder {
  let tapListener: ((target: NotificationTarget) => void) | undefined;
  const pendingTaps: NotificationTarget[] = [];

  const recorder: NotificationRecorder = {
    permissionRequestCount: 0,
    presented: [],
    reminders: [],

    async requestPermission() {
      recorder.permissionRequestCount += 1;
    },

    async presentNotification(notification) {
      recorder.presented.push(notification);
    },

    async replaceReminders(reminders) {
      recorder.reminders = reminders;
    },

    async dismissNotifications() {
      recorder.presented = [];
    },

    subscribeToTaps(onTap) {
      tapListener = onTap;
      pendingTaps.splice(0).forEach((target) => onTap(target));
      return () => (tapListener = undefined);
    },

    tapNotification(target) {
      if (tapListener) tapListener(target);
      else pendingTaps.push(target);
    },
  };
  return recorder;
}
