import { ILLUSTRATIONS } from '@/constants/illustrations';
import type { IllustrationName } from '@/constants/illustrations';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

export function EmptyState({ illustration, title, message }: EmptyStateProps) {
  return (
    <section className="block stack empty-state">
      {/* esbuild resolves an image to a URL, where Metro resolves it to a number. */}
      <img src={String(ILLUSTRATIONS[illustration])} alt="" width={96} height={96} />
      <h2>{title}</h2>
      <p className="muted">{message}</p>
    </section>
  );
}
