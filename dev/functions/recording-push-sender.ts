import type { ConsoleClient } from '@/dev/console/console-client';
import type { PushSender } from '@/functions/src/messaging/push-sender';

/** Returns a sender that forwards each message to `pushSender`, then records it in the console. */
export function createRecordingPushSender(
  pushSender: PushSender,
  consoleClient: ConsoleClient,
): PushSender {
  return {
    async sendPush(message) {
      await pushSender.sendPush(message);
      await consoleClient.recordPush(message);
    },
  };
}
