/** The content of the first step for each method, and the method that going back returns to. */
export const SIGN_IN_METHODS = {
  code: {
    illustration: 'takeout-box',
    title: 'Sign in or sign up',
    description: 'We’ll e-mail you a code. No password needed.',
    submitLabel: 'Continue',
    previousMethod: undefined,
  },
  password: {
    illustration: 'waving-hand',
    title: 'Welcome back',
    description: 'Sign in with your e-mail and password.',
    submitLabel: 'Sign in',
    previousMethod: 'code',
  },
  password_reset: {
    illustration: 'key',
    title: 'Reset your password',
    description: 'We’ll e-mail you a code, then you can choose a new password.',
    submitLabel: 'Send code',
    previousMethod: 'password',
  },
} as const;

export type SignInMethod = keyof typeof SIGN_IN_METHODS;
