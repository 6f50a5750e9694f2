const NATIONAL_DIGIT_COUNT = 10;
const NATIONAL_MASK = [...'(###) ###-####'].map((symbol) => (symbol === '#' ? /\d/ : symbol));
const COUNTRY_CODE_MASK = ['+', /1/, ' '];

/** Returns the digits after the country code. No US area code starts with 1. */
function getNationalDigits(text: string): string {
  return text.replace(/\D/g, '').replace(/^1/, '');
}

/** Returns the error that typing more digits cannot fix, if `text` has one. */
function getPartialPhoneError(text: string): string | undefined {
  if (/^\D*\+\D*[02-9]/.test(text)) return 'Enter a US phone number';
  if (/[a-z]/i.test(text)) return 'Enter digits only, with no letters or extension';
  if (getNationalDigits(text).length > NATIONAL_DIGIT_COUNT) {
    return 'That’s too many digits. A US number has 10';
  }
  return undefined;
}

/** Returns the message that says why `text` is not a US phone number, or undefined if it is one. */
export function getPhoneError(text: string): string | undefined {
  const partialError = getPartialPhoneError(text);
  if (partialError) return partialError;

  const digits = getNationalDigits(text);
  if (digits.length < NATIONAL_DIGIT_COUNT) return 'Enter all 10 digits, with the area code';
  if (/^[01]/.test(digits)) return 'An area code can’t start with 0 or 1';
  return undefined;
}

/** Parses a typed, pasted or autofilled US number to E.164. Returns null if it is invalid. */
export function parsePhone(text: string): string | null {
  return getPhoneError(text) ? null : `+1${getNationalDigits(text)}`;
}

/** Formats a US number as "(503) 555-0142", and returns any other `phone` unchanged. */
export function formatPhone(phone: string): string {
  return parsePhone(phone)?.replace(/^\+1(\d{3})(\d{3})/, '($1) $2-') ?? phone;
}

/**
 * Returns the input mask for `text`. Input that cannot become a US number stays unmasked, because
 * dropping its extra characters could produce a different number that passes validation.
 */
export function getPhoneMask(text = ''): (string | RegExp)[] {
  if (getPartialPhoneError(text)) return text.split('').map(() => /./);
  const hasCountryCode = /^\D*[+1]/.test(text);
  return hasCountryCode ? [...COUNTRY_CODE_MASK, ...NATIONAL_MASK] : NATIONAL_MASK;
}
