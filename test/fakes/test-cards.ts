export const APPROVED_CARD_NUMBER = '4242424242424242';
/** Tokenizes and attaches, and is declined when charged. */
export const DECLINED_CARD_NUMBER = '4000000000000002';
/** Is charged, but the gateway never responds. */
export const TIMEOUT_CARD_NUMBER = '4000000000000119';

export const APPROVED_GOOGLE_PAY_TOKEN = 'google-pay-approved';
export const DECLINED_GOOGLE_PAY_TOKEN = 'google-pay-declined';
