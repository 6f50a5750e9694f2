/** Formik treats every key of a validation result as an error, even one whose value is undefined. */
export function omitEmptyErrors(errors: Record<string, string | undefined>) {
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message !== undefined));
}
