import { millisecondsInMinute } from 'date-fns/constants';

export async function runScheduledFunctions(functionsUrl: string): Promise<void> {
  const response = await fetch(`${functionsUrl}/runScheduledFunctions`, { method: 'POST' });
  if (!response.ok) throw new Error(`runScheduledFunctions responded ${response.status}`);
}

export function scheduleEveryMinute(runTask: () => Promise<void>) {
  return setInterval(() => {
    runTask().catch((error) => console.error(`A scheduled task failed: ${error}`));
  }, millisecondsInMinute);
}
