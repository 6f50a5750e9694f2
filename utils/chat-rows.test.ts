import type { ChatMessage } from '@/domain/schemas/chat-message';

import { buildChatRows } from './chat-rows';

function buildMessage(
  minute: number,
  authorRole: ChatMessage['authorRole'] = 'diner',
): ChatMessage {
  const createdAt = new Date(Date.UTC(2027, 0, 8, 20, minute));
  return { id: `message-${minute}`, authorId: authorRole, authorRole, text: 'Hello', createdAt };
}

test('puts a time heading on the first message and after a gap of 15 minutes', () => {
  const rows = buildChatRows([buildMessage(0), buildMessage(14), buildMessage(29)], []);

  expect(rows.map((row) => row.headingTime?.getUTCMinutes())).toEqual([0, undefined, 29]);
});

test('starts a group when the author changes', () => {
  const messages = [buildMessage(0), buildMessage(1, 'support'), buildMessage(2, 'support')];

  expect(buildChatRows(messages, []).map((row) => row.isGroupStart)).toEqual([true, true, false]);
});

test('shows every failed status, and the sent status on the last row only', () => {
  const rows = buildChatRows(
    [buildMessage(0)],
    [
      { id: 'outgoing-1', text: 'First', status: 'failed' },
      { id: 'outgoing-2', text: 'Second', status: 'sent' },
    ],
  );

  expect(rows.map((row) => row.status)).toEqual([undefined, 'failed', 'sent']);
});

test('shows a message once, as sent, when it was delivered although its request failed', () => {
  const message = buildMessage(0);

  const rows = buildChatRows([message], [{ id: message.id, text: 'Hello', status: 'failed' }]);

  expect(rows).toMatchObject([{ id: message.id, status: 'sent' }]);
});
