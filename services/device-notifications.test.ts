import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder } from '@/types/device-notifications';

import { createDeviceNotifications } from './device-notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);

const TARGET = { kind: 'order_status', orderId: 'order-1' } as const;
const REMINDER: Reminder = {
  ...TARGET,
  id: 'order-1-reminder',
  title: 'Title',
  body: 'Body',
  triggerAt: new Date('2027-01-08T20:15:00Z'),
};

function setPermission(granted: boolean) {
  library.getPermissionsAsync.mockResolvedValue({
    granted,
  } as Notifications.NotificationPermissionsStatus);
}

function buildResponse(data: object) {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

function subscribeToTaps() {
  const onTap = jest.fn();
  createDeviceNotifications().subscribeToTaps(onTap);
  return onTap;
}

function emitResponse(data: object) {
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](buildResponse(data));
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission(true);
  library.getLastNotificationResponse.mockReturnValue(null);
});

test('shows a banner for a notification that arrives in the foreground', async () => {
  createDeviceNotifications();

  const handler = library.setNotificationHandler.mock.lastCall?.[0];

  expect(await handler?.handleNotification(buildResponse(TARGET).notification)).toMatchObject({
    shouldShowBanner: true,
  });
});

test('creates the channel before the permission prompt, on Android only', async () => {
  const calls: string[] = [];
  library.setNotificationChannelAsync.mockImplementationOnce(async () => {
    calls.push('channel');
    return null;
  });
  library.requestPermissionsAsync.mockImplementationOnce(() => {
    calls.push('prompt');
    return library.getPermissionsAsync();
  });

  await createDeviceNotifications().requestPermission();

  expect(calls).toEqual(Platform.OS === 'android' ? ['channel', 'prompt'] : ['prompt']);
});

test('presents a notification at once, with its target as data', async () => {
  await createDeviceNotifications().presentNotification(REMINDER);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: REMINDER.id,
    content: { title: 'Title', body: 'Body', data: TARGET, sound: true },
    trigger: { channelId: 'orders' },
  });
});

test('neither presents nor prompts without permission', async () => {
  setPermission(false);

  await createDeviceNotifications().presentNotification(REMINDER);

  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('schedules a reminder with a date trigger', async () => {
  await createDeviceNotifications().replaceReminders([REMINDER]);

  expect(library.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toEqual({
    type: 'date',
    date: REMINDER.triggerAt,
    channelId: 'orders',
  });
});

test('applies overlapping reminder updates in call order', async () => {
  const notifications = createDeviceNotifications();

  await Promise.all([
    notifications.replaceReminders([REMINDER]),
    notifications.replaceReminders([]),
  ]);

  expect(library.scheduleNotificationAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Math.max(...library.cancelAllScheduledNotificationsAsync.mock.invocationCallOrder),
  );
});

test('reports the tap that launched the app, and clears it', () => {
  library.getLastNotificationResponse.mockReturnValue(buildResponse(TARGET));

  const onTap = subscribeToTaps();

  expect(onTap.mock.calls).toEqual([[TARGET]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('reports a tap while the app runs', () => {
  const onTap = subscribeToTaps();

  emitResponse(TARGET);

  expect(onTap.mock.calls).toEqual([[TARGET]]);
});

test('ignores a tap whose data is not a target', () => {
  const onTap = subscribeToTaps();

  emitResponse({ kind: 'order_status' });

  expect(onTap).not.toHaveBeenCalled();
});
