import { useQuery } from '@tanstack/react-query';

import { consoleClient } from './api';
import { EmptyState } from './empty-state';
import { formatClockTime } from './format-clock-time';
import { Tag } from './tag';

export function PushPanel() {
  const { data: pushes } = useQuery({
    queryKey: ['pushes'],
    queryFn: () => consoleClient.listPushes(),
  });

  if (!pushes) return null;
  if (pushes.length === 0) {
    return (
      <EmptyState
        illustration="bell"
        title="No push messages yet"
        message="Each status change and support reply is recorded here."
      />
    );
  }
  return (
    <section className="block">
      <h2>Push messages</h2>
      {pushes.toReversed().map((push) => (
        <div key={`${push.id}/${push.receivedAt}`} className="row list-row">
          <div className="grow">
            <strong>{push.title}</strong>
            <p>{push.body}</p>
            <p className="muted">To user {push.userId}</p>
          </div>
          <Tag label={push.kind} />
          <span className="muted">{formatClockTime(push.receivedAt)}</span>
        </div>
      ))}
    </section>
  );
}
