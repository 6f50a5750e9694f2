import { z } from 'zod';

import { catalogSchema } from './catalog-schema';
import type { Catalog } from './catalog-schema';

const MAX_REPORTED_ISSUE_COUNT = 100;
const MAX_REPORTED_VALUE_LENGTH = 80;

/** Reads what identifies each restaurant from a catalog that is otherwise invalid. */
const restaurantLabelsSchema = z
  .object({
    restaurants: z.array(z.object({ name: z.unknown(), id: z.unknown() }).partial().catch({})),
  })
  .catch({ restaurants: [] })
  .transform(({ restaurants }) =>
    restaurants.map(
      ({ name, id }) => `${name ? formatValue(name) : 'Unnamed'} (id ${formatValue(id)})`,
    ),
  );

function formatValue(value: unknown): string {
  const json = JSON.stringify(value) ?? 'missing';
  return json.length > MAX_REPORTED_VALUE_LENGTH
    ? `${json.slice(0, MAX_REPORTED_VALUE_LENGTH)}…`
    : json;
}

function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.code === 'unrecognized_keys') {
    return `unknown field ${issue.keys.map(formatValue).join(', ')}`;
  }
  if (issue.input === undefined) {
    return 'is required';
  }
  const rule = issue.code === 'invalid_type' ? `must be of type ${issue.expected}` : issue.message;
  return `${rule}, received ${formatValue(issue.input)}`;
}

function formatIssue(issue: z.core.$ZodIssue, restaurantLabels: string[]): string {
  const restaurantLabel = restaurantLabels[Number(issue.path[1])];
  const fieldPath = z.core.toDotPath(issue.path) || 'top level';
  return [restaurantLabel, fieldPath, describeIssue(issue)].filter(Boolean).join(': ');
}

/** Validates a whole catalog. The error has one line per issue: restaurant, field and value. */
export function parseCatalog(input: unknown): Catalog {
  const { data, error } = catalogSchema.safeParse(input, { reportInput: true });
  if (!error) {
    return data;
  }
  const restaurantLabels = restaurantLabelsSchema.parse(input);
  const lines = error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `  ${formatIssue(issue, restaurantLabels)}`);
  const heading = `The catalog is invalid and nothing was written. Errors (${lines.length} of ${error.issues.length}):`;
  throw new Error([heading, ...lines].join('\n'));
}
