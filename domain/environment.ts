import type { z } from 'zod';

/** Parses `variables`, and throws an error that names each missing or invalid one. */
export function parseEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
  variables: Record<string, unknown>,
): z.infer<Schema> {
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const descriptions = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return variables[name] ? `${name} is invalid (${issue.message})` : `${name} is not set`;
  });
  throw new Error(`Invalid configuration: ${descriptions.join('; ')}`);
}
