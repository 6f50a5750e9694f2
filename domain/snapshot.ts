import type { z } from 'zod';

/** The members that document snapshots of the client SDK and the Admin SDK share. */
interface Snapshot {
  id: string;
  data(): object | undefined;
}

/** Parses a document's fields, with its document id as `id`. */
export function parseSnapshot<Schema extends z.ZodType>(
  schema: Schema,
  snapshot: Snapshot,
): z.infer<Schema> {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

export function parseQuerySnapshot<Schema extends z.ZodType>(
  schema: Schema,
  { docs }: { docs: Snapshot[] },
): z.infer<Schema>[] {
  return docs.map((snapshot) => parseSnapshot(schema, snapshot));
}
