import {
  useNotificationPresenter,
  useNotificationTaps,
  useReadyReminders,
} from '@/hooks/use-notifications';
import { useActiveOrdersSync } from '@/hooks/use-orders';

/** Runs the app-wide order listeners. It is mounted once, inside the navigation container. */
export function OrderUpdates() {
  useActiveOrdersSync();
  useNotificationPresenter();
  useNotificationTaps();
  useReadyReminders();
  return null;
}
