import { use } from 'react';
import type { Context } from 'react';

/** Returns the value of a context whose provider must be an ancestor. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = use(context);
  if (value === null) throw new Error(`The component has no ${providerName} ancestor`);
  return value;
}
