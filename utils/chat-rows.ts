import { millisecondsInMinute } from 'date-fns/constants';

import type { ChatMessage, OutgoingMessage } from '@/domain/schemas/chat-message';

const TIME_HEADING_GAP_MS = 15 * millisecondsInMinute;

export interface ChatRow extends Pick<ChatMessage, 'id' | 'authorRole' | 'text'> {
  /** Set on the first message, and on one that follows a gap of 15 minutes or more. */
  headingTime?: Date;
  /** True when the row starts a run of messages from one side. */
  isGroupStart: boolean;
  status?: OutgoingMessage['status'];
}

/** Returns the delivered messages, then the undelivered ones. Only the last row shows `sent`. */
export function buildChatRows(messages: ChatMessage[], outbox: OutgoingMessage[]): ChatRow[] {
  const deliveredRows = messages.map(({ id, authorRole, text, createdAt }, index) => {
    const gapMs = createdAt.getTime() - (messages[index - 1]?.createdAt.getTime() ?? -Infinity);
    return {
      id,
      authorRole,
      text,
      headingTime: gapMs >= TIME_HEADING_GAP_MS ? createdAt : undefined,
      status: authorRole === 'diner' ? ('sent' as const) : undefined,
    };
  });
  const outgoingRows = outbox
    .filter(({ id }) => !messages.some((message) => message.id === id))
    .map((message) => ({ ...message, authorRole: 'diner' as const, headingTime: undefined }));

  return [...deliveredRows, ...outgoingRows].map((row, index, rows) => ({
    ...row,
    isGroupStart: row.headingTime !== undefined || rows[index - 1]?.authorRole !== row.authorRole,
    status: row.status === 'sent' && index < rows.length - 1 ? undefined : row.status,
  }));
}
