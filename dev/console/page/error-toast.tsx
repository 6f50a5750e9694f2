import { useMutationState, useQuery } from '@tanstack/react-query';

import { consoleClient, queryClient } from './api';

/** Reports an unreachable backend, or else the failure of the latest mutation. */
export function ErrorToast() {
  const connection = useQuery({ queryKey: ['connection'], queryFn: consoleClient.getAutoAdvance });
  const mutationError = useMutationState({ select: (mutation) => mutation.state.error }).at(-1);

  if (connection.isError) {
    return (
      <div role="alert" className="toast">
        The backend isn’t responding. Start it with npm run dev.
      </div>
    );
  }
  if (!mutationError) return null;
  return (
    <div role="alert" className="toast row">
      <span className="grow">{mutationError.message}</span>
      <button onClick={() => queryClient.getMutationCache().clear()}>Dismiss</button>
    </div>
  );
}
