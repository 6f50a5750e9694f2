import { useEffect, useState } from 'react';

import type { Order } from '@/domain/schemas/order';
import { logBackgroundError } from '@/services/errors';
import { readDraft, saveDraft } from '@/services/storage/chat-storage';

/** Stores the unsent text of an order's chat. `draft` is undefined until the diner has typed. */
export function useChatDraft({ id: orderId, userId }: Order) {
  const [draft, setDraft] = useState<string>();

  useEffect(() => {
    void readDraft(userId, orderId).then((savedDraft) => setDraft((text) => text ?? savedDraft));
  }, [orderId, userId]);

  function updateDraft(text: string) {
    setDraft(text);
    saveDraft(userId, orderId, text).catch(logBackgroundError);
  }

  return { draft, updateDraft };
}
