import { useState } from 'react';
import type { ReactNode } from 'react';

interface MasterDetailProps<Entry> {
  entries: Entry[];
  describeEntry: (entry: Entry) => { title: string; subtitle: string };
  renderDetail: (entry: Entry) => ReactNode;
}

/** A list beside the detail of its selected entry, which defaults to the first. */
export function MasterDetail<Entry extends { id: string }>({
  entries,
  describeEntry,
  renderDetail,
}: MasterDetailProps<Entry>) {
  const [selectedId, setSelectedId] = useState<string>();
  const selectedEntry = entries.find((entry) => entry.id === selectedId) ?? entries[0];
  if (!selectedEntry) return null;

  return (
    <div className="master-detail">
      <div className="block master-list">
        {entries.map((entry) => {
          const { title, subtitle } = describeEntry(entry);
          return (
            <button
              key={entry.id}
              aria-current={entry === selectedEntry}
              onClick={() => setSelectedId(entry.id)}
            >
              <div>{title}</div>
              <div className="muted">{subtitle}</div>
            </button>
          );
        })}
      </div>
      <section key={selectedEntry.id} className="block stack">
        {renderDetail(selectedEntry)}
      </section>
    </div>
  );
}
