import { v5 as deriveUuid } from 'uuid';

const DEMO_ID_NAMESPACE = 'b6f1d0a2-74c3-4e59-8d1b-3a9e5c27f480';

/** Returns the UUID of a demo entity from its name path, so that it is the same on every start. */
export function getDemoId(...namePath: string[]): string {
  return deriveUuid(namePath.join('/'), DEMO_ID_NAMESPACE);
}
