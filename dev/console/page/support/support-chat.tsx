import './support-chat.css';

import { useMutation, useQuery } from '@tanstack/react-query';
import type { Firestore } from 'firebase/firestore';
import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { formatClockTime } from '@/dev/console/page/format-clock-time';
import { Tag } from '@/dev/console/page/tag';
import { TEST_LOGINS } from '@/dev/demo/test-logins';
import { MAX_CHAT_MESSAGE_LENGTH } from '@/domain/limits';
import type { Order } from '@/domain/schemas/order';
import { fetchMessages, sendMessage } from '@/services/chat';
import { formatMoney } from '@/utils/format-number';
import { formatItemList, getStatusTag } from '@/utils/format-order';

const MAX_MESSAGE_COUNT = 100;
const AUTHOR = { authorId: TEST_LOGINS.supportAgent.uid, authorRole: 'support' } as const;

const createDraft = () => ({ id: generateUuid(), text: '' });

interface SupportChatProps {
  firestore: Firestore;
  order: Order;
}

export function SupportChat({ firestore, order }: SupportChatProps) {
  const [draft, setDraft] = useState(createDraft);
  const { data: messages = [] } = useQuery({
    queryKey: ['support-chat', order.id],
    queryFn: () => fetchMessages({ firestore }, { orderId: order.id, maxCount: MAX_MESSAGE_COUNT }),
  });
  const reply = useMutation({
    mutationFn: () => sendMessage({ firestore }, order.id, { ...AUTHOR, ...draft }),
    onSuccess: () => setDraft(createDraft()),
  });

  return (
    <>
      <div className="row">
        <h2 className="grow">Order {order.number}</h2>
        <Tag {...getStatusTag(order.status, order.mode)} />
      </div>
      <p className="muted">
        {order.diner.name} · {order.restaurant.name} · {formatItemList(order)} ·{' '}
        {formatMoney(order.totalCents)}
      </p>
      <div role="log" className="chat-log">
        {messages.toReversed().map(({ id, authorRole, text, createdAt }) => (
          <div key={id} className={`chat-message ${authorRole}`}>
            <p>{text}</p>
            <span className="muted">{formatClockTime(createdAt.toISOString())}</span>
          </div>
        ))}
      </div>
      <form className="row" action={() => reply.mutate()}>
        <input
          className="grow"
          aria-label="Reply"
          placeholder="Reply as Takewell support"
          maxLength={MAX_CHAT_MESSAGE_LENGTH}
          value={draft.text}
          onChange={(event) => setDraft({ ...draft, text: event.target.value })}
        />
        <button className="primary" disabled={reply.isPending || draft.text.trim() === ''}>
          Send
        </button>
      </form>
    </>
  );
}
