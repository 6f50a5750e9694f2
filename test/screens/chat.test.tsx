import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MAX_CHAT_MESSAGE_LENGTH } from '@/domain/limits';
import { runOnlineWrite } from '@/services/online-write';
import type * as OnlineWrite from '@/services/online-write';
import { backend } from '@/test/support/backend';
import { listChatTexts, writeChatMessage } from '@/test/support/chat-messages';
import { createDinerWithOrder } from '@/test/support/diner-orders';

import { pressButton } from './support/controls';
import { renderApp, setOnline } from './support/render-app';

jest.mock('@/constants/chat', () => ({ MESSAGE_PAGE_SIZE: 3 }));
// Transactions ignore disableNetwork, so a test injects its network fault into this function.
jest.mock('@/services/online-write');
const actualOnlineWrite = jest.requireActual<typeof OnlineWrite>('@/services/online-write');
const NETWORK_ERROR = new Error('The connection failed');

beforeEach(
  () =>
    void jest
      .mocked(runOnlineWrite)
      .mockReset()
      .mockImplementation(actualOnlineWrite.runOnlineWrite),
);

async function createChat() {
  const { account, order } = await createDinerWithOrder({ status: 'accepted' });

  async function openChat() {
    await renderApp({ account, path: `order/${order.id}/chat` });
    await screen.findByLabelText('Message');
    await waitFor(() => expect(screen.queryByLabelText('Loading messages')).toBeNull());
  }
  return { order, openChat };
}

function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

/** Returns each bubble's label, oldest first. The list is inverted. */
function listBubbleLabels(): string[] {
  return screen
    .queryAllByRole('article')
    .map((bubble) => bubble.props['aria-label'])
    .reverse();
}

test('shows a message as sending until the server responds', async () => {
  const { openChat } = await createChat();
  await openChat();
  jest.mocked(runOnlineWrite).mockReturnValueOnce(new Promise(() => undefined));

  sendText('Is it ready?');

  expect(await screen.findByText('Sending…')).toBeOnTheScreen();
});

test('stores the trimmed text and shows it as sent', async () => {
  const { order, openChat } = await createChat();
  await openChat();

  sendText('  No peanuts, por favor 🥜 ');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(await listChatTexts(backend.firestore, order)).toEqual(['No peanuts, por favor 🥜']);
});

test('stores messages in the order in which they were sent', async () => {
  const { order, openChat } = await createChat();
  await openChat();

  ['One', 'Two', 'Three'].forEach(sendText);

  await screen.findByText('Sent');
  expect(await listChatTexts(backend.firestore, order)).toEqual(['One', 'Two', 'Three']);
});

test('shows an agent’s reply as it arrives', async () => {
  const { order, openChat } = await createChat();
  await writeChatMessage(backend.firestore, order, { authorRole: 'diner', text: 'Is it ready?' });
  await openChat();

  await writeChatMessage(backend.firestore, order, { authorRole: 'support', text: 'Almost!' });

  await screen.findByText('Almost!');
  expect(listBubbleLabels()).toEqual(['You: Is it ready?', 'Takewell support: Almost!']);
});

test('keeps a failed message across a restart, and sends it on retry', async () => {
  const { order, openChat } = await createChat();
  await openChat();
  jest.mocked(runOnlineWrite).mockRejectedValueOnce(NETWORK_ERROR);
  sendText('Is it ready?');
  await screen.findByText('Not sent');

  await openChat();
  await pressButton('Try again');

  await screen.findByText('Sent');
  expect(await listChatTexts(backend.firestore, order)).toEqual(['Is it ready?']);
});

test('does not duplicate a message that is retried after its response was lost', async () => {
  const { order, openChat } = await createChat();
  await openChat();
  await setOnline(false);
  jest.mocked(runOnlineWrite).mockImplementationOnce(async (...parameters) => {
    await actualOnlineWrite.runOnlineWrite(...parameters);
    throw NETWORK_ERROR;
  });
  sendText('Is it ready?');

  await pressButton('Try again');
  await screen.findByText('Sent');
  await setOnline(true);

  await screen.findByText(/^(Today|Yesterday), /);
  expect(listBubbleLabels()).toEqual(['You: Is it ready?']);
  expect(await listChatTexts(backend.firestore, order)).toEqual(['Is it ready?']);
});

test('keeps an oversized message in the field and says how much to remove', async () => {
  const { openChat } = await createChat();
  await openChat();
  const text = 'a'.repeat(MAX_CHAT_MESSAGE_LENGTH + 12);

  sendText(text);

  expect(screen.getByText('Shorten your message by 12 characters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
});

test('restores an unsent draft after a restart', async () => {
  const { openChat } = await createChat();
  await openChat();
  fireEvent.changeText(screen.getByLabelText('Message'), 'The soup was');

  await openChat();

  expect(await screen.findByDisplayValue('The soup was')).toBeOnTheScreen();
});

test('loads one page of a long chat, and the earlier messages on request', async () => {
  const { order, openChat } = await createChat();
  for (const [index, text] of ['One', 'Two', 'Three', 'Four'].entries()) {
    const createdAt = new Date(index);
    await writeChatMessage(backend.firestore, order, { authorRole: 'diner', text, createdAt });
  }
  await openChat();
  expect(listBubbleLabels()).toEqual(['You: Two', 'You: Three', 'You: Four']);

  await pressButton('Show earlier messages');

  expect(await screen.findByRole('article', { name: 'You: One' })).toBeOnTheScreen();
});
