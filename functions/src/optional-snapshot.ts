import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { parseSnapshot } from '@/domain/snapshot';

/** Parses `snapshot`, or returns undefined when it is absent or its document does not exist. */
export function parseOptionalSnapshot<Schema extends z.ZodType>(
  schema: Schema,
  snapshot: DocumentSnapshot | undefined,
): z.infer<Schema> | undefined {
  return snapshot?.exists ? parseSnapshot(schema, snapshot) : undefined;
}
