/** Returns the first letters of the first and last word of `name`, or "" if it has no letter. */
export function formatInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  const [firstLetter = '', ...otherLetters] = letters;
  return (firstLetter + (otherLetters.at(-1) ?? '')).toUpperCase();
}
