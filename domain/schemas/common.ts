import { z } from 'zod';

/** A Firestore document id, such as a UUID. It cannot contain a path separator. */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'must be 1 to 128 letters, digits, dashes or underscores');

export const centsSchema = z.int().nonnegative();

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** A US phone number in E.164 format. */
export const phoneSchema = z.string().regex(/^\+1\d{10}$/, 'must be +1 followed by 10 digits');

const firestoreTimestampSchema = z
  .custom<{ toDate(): Date }>(
    (value) => typeof value === 'object' && value !== null && 'toDate' in value,
  )
  .transform((timestamp) => timestamp.toDate());

export const isoDateTimeSchema = z.iso.datetime({ offset: true });

/** Parses a Date, a Firestore Timestamp from either SDK, or an ISO 8601 string to a Date. */
export const dateSchema = z.union([
  z.date(),
  firestoreTimestampSchema,
  isoDateTimeSchema.transform((text) => new Date(text)),
]);

/** Accepts `null` as an absent field, because a callable serializes `undefined` as `null`. */
export function makeOptional<Schema extends z.ZodType>(schema: Schema) {
  return schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}
