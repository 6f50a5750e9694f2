import { MAX_NAME_LENGTH } from './limits';
import { emailSchema, SIGN_IN_CODE_LENGTH } from './schemas/sign-in';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

/** Returns the lowercase address, or undefined if `text` is not an e-mail address. */
export function parseEmail(text: string): string | undefined {
  return emailSchema.safeParse(text).data;
}

export function getEmailError(text: string): string | undefined {
  if (parseEmail(text)) return undefined;
  if (!text.trim()) return 'Enter your e-mail';
  if (!text.includes('@')) return 'Add the @, as in you@example.com';
  if (!/@.+\.\S/.test(text)) return 'Add the domain after the @, such as example.com';
  return 'Check this e-mail for spaces or typos';
}

export function getNameError(text: string): string | undefined {
  const { length } = text.trim();
  if (length === 0) return 'Enter your name';
  return length > MAX_NAME_LENGTH ? `Use at most ${MAX_NAME_LENGTH} characters` : undefined;
}

export function getNewPasswordError({ length }: string): string | undefined {
  if (length < MIN_PASSWORD_LENGTH) return `Use at least ${MIN_PASSWORD_LENGTH} characters`;
  return length > MAX_PASSWORD_LENGTH ? `Use at most ${MAX_PASSWORD_LENGTH} characters` : undefined;
}

/**
 * Returns the digits of the code field after an edit from `previousCode` to `text`. A whole code
 * that is pasted or autofilled replaces the digits typed before it.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const pastedCode = insertedText.match(/\d{3}[\s-]?\d{3}/)?.[0];
  return (pastedCode ?? text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
