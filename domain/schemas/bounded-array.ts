import { z } from 'zod';

/** Checks the length first, so that the elements of an oversized array are never parsed. */
export function makeBoundedArray<Schema extends z.ZodType>(
  elementSchema: Schema,
  { minLength = 0, maxLength }: { minLength?: number; maxLength: number },
) {
  return z
    .array(z.custom<z.input<Schema>>())
    .min(minLength)
    .max(maxLength)
    .pipe(z.array(elementSchema));
}
