export const NO_BREAK_SPACE = '\u00A0';

const UNBREAKABLE_PHRASE = /\d (?:mi|miles|min|minutes|hr|AM|PM)\b|···· \d/g;

/** Prevents a line break between a number and its unit, and before a card's last four digits. */
export function insertNoBreakSpaces(text: string): string {
  return text.replace(UNBREAKABLE_PHRASE, (phrase) => phrase.replace(' ', NO_BREAK_SPACE));
}
