import { useAnnouncement } from '@/hooks/use-announcement';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  /** What failed, such as "We couldn’t load the menu". */
  title: string;
  message?: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  title,
  message = 'Check your connection and try again.',
  onRetry,
  isRetrying,
}: ErrorStateProps) {
  useAnnouncement(title);

  return (
    <EmptyState
      illustration="warning"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
