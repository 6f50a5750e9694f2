import { useQuery } from '@tanstack/react-query';

import { consoleClient } from './api';
import { EmptyState } from './empty-state';
import { formatClockTime } from './format-clock-time';
import { MasterDetail } from './master-detail';

export function EmailPanel() {
  const { data: emails } = useQuery({
    queryKey: ['emails'],
    queryFn: () => consoleClient.listEmails(),
  });

  if (!emails) return null;
  if (emails.length === 0) {
    return (
      <EmptyState
        illustration="mailbox"
        title="No e-mail yet"
        message="Sign-in codes and receipts arrive here, for every address."
      />
    );
  }
  return (
    <MasterDetail
      entries={emails.toReversed()}
      describeEntry={({ subject, to }) => ({ title: subject, subtitle: to })}
      renderDetail={({ subject, to, receivedAt, html, text }) => (
        <>
          <h2>{subject}</h2>
          <p className="muted">
            To {to} · {formatClockTime(receivedAt)}
          </p>
          <iframe title="HTML part" sandbox="" srcDoc={html} />
          <details>
            <summary>Text part</summary>
            <pre>{text}</pre>
          </details>
        </>
      )}
    />
  );
}
