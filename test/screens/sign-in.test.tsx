import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import { addSeconds } from 'date-fns/addSeconds';

import { createAccount } from '@/test/support/accounts';
import { backend } from '@/test/support/backend';
import { buildCartLine } from '@/test/support/catalog-builders';
import { waitForSignInCode } from '@/test/support/sign-in-codes';

import { fillFields, pressButton } from './support/controls';
import { pressHardwareBack, setDeviceTime } from './support/device';
import { SATAY, storeCart, writeMenu } from './support/menu';
import { dropRequest, interceptCalls, restoreCalls } from './support/network';
import { renderApp, setOnline } from './support/render-app';

const CODE_LABEL = '6-digit code';
const NEW_PASSWORD = 'a new password';

const generateEmail = () => `${randomUUID()}@example.com`;
const getWrongCode = (code: string) => (code === '000000' ? '111111' : '000000');

async function openSignIn(email: string) {
  await renderApp({ path: 'account' });
  await pressButton('Sign in or sign up');
  await fillFields({ 'E-mail': email });
}

/** Returns the e-mailed code. */
async function openCodeStep(email = generateEmail()): Promise<string> {
  await openSignIn(email);
  await pressButton('Continue');
  await screen.findByLabelText(CODE_LABEL);
  return waitForSignInCode(email);
}

async function submitPassword(password: string) {
  await pressButton('Use a password instead');
  await fillFields({ Password: password });
  await pressButton('Sign in');
}

async function startCheckout(account?: { email: string; password: string }) {
  await storeCart(await writeMenu([SATAY]), [buildCartLine(SATAY)]);
  await renderApp({ account, path: 'cart' });
  await pressButton(/^Checkout, /);
}

async function expectNewPasswordToWork(email: string) {
  await screen.findByRole('button', { name: 'Change password' });
  await renderApp({ account: { email, password: NEW_PASSWORD }, path: 'account' });
  expect(await screen.findByText(email)).toBeOnTheScreen();
}

test('continues to Checkout after password sign-in', async () => {
  const account = await createAccount(backend);
  await startCheckout();

  await fillFields({ 'E-mail': ` ${account.email.toUpperCase()} ` });
  await submitPassword(account.password);

  expect(await screen.findByRole('heading', { name: 'Pickup time' })).toBeOnTheScreen();
});

test('keeps the session across a restart', async () => {
  const account = await createAccount(backend);
  await fillFields({ [CODE_LABEL]: await openCodeStep(account.email) });
  await screen.findByText(account.name);

  await renderApp({ path: 'account' });

  expect(await screen.findByText(account.name)).toBeOnTheScreen();
});

test.each([
  ['a wrong password', async () => (await createAccount(backend)).email],
  ['an unknown e-mail', async () => generateEmail()],
])('shows the same message for %s', async (_description, getEmail) => {
  await openSignIn(await getEmail());

  await submitPassword('wrong password');

  expect(await screen.findByText(/^That e-mail and password don’t match/)).toBeOnTheScreen();
});

test.each([
  ['an unverified user', false],
  ['a verified user with no profile', true],
])('directs %s to the code', async (_description, emailVerified) => {
  const email = generateEmail();
  await backend.auth.createUser({ email, emailVerified, password: NEW_PASSWORD });
  await openSignIn(email);

  await submitPassword(NEW_PASSWORD);

  expect(await screen.findByText(/^We need to confirm this e-mail first/)).toBeOnTheScreen();
});

test('disables Continue while offline and says why', async () => {
  await openSignIn(generateEmail());

  await setOnline(false);

  expect(await screen.findByText(/Reconnect to continue/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('signs up with a pasted code, a name and a password', async () => {
  const email = generateEmail();
  const code = await openCodeStep(email);

  await fillFields({ [CODE_LABEL]: `${code.slice(0, 3)} ${code.slice(3)}` });
  await fillFields({ Name: 'Ana Ito', 'Password (optional)': NEW_PASSWORD });
  await pressButton('Continue');

  await expectNewPasswordToWork(email);
});

test('asks a diner with no name for one before Checkout', async () => {
  await startCheckout(await createAccount(backend, { name: '' }));

  await fillFields({ Name: 'Ana Ito' });
  await pressButton('Continue');

  expect(await screen.findByRole('heading', { name: 'Pickup time' })).toBeOnTheScreen();
});

test('clears a wrong code and says how many attempts remain', async () => {
  const code = await openCodeStep();

  await fillFields({ [CODE_LABEL]: getWrongCode(code) });

  expect(await screen.findByText('That code isn’t right. 4 attempts left.')).toBeOnTheScreen();
  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
});

test('extends the resend timer to the end of a lock', async () => {
  setDeviceTime(new Date());
  const wrongCode = getWrongCode(await openCodeStep());

  for (const message of [/4 attempts/, /3 attempts/, /2 attempts/, /1 attempt/, /in 15 minutes/]) {
    await fillFields({ [CODE_LABEL]: wrongCode });
    await screen.findByText(message);
  }

  expect(await screen.findByText('Send a new code in 15:00')).toBeOnTheScreen();
});

test('retries the entered code after a network failure', async () => {
  interceptCalls('verifySignInCode', dropRequest);
  await fillFields({ [CODE_LABEL]: await openCodeStep() });
  await screen.findByText(/^That didn’t go through/);

  restoreCalls('verifySignInCode');
  await pressButton('Try again');

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

test('offers a new code when the resend timer ends', async () => {
  const startTime = new Date();
  setDeviceTime(startTime);
  await openCodeStep();
  await screen.findByText('Send a new code in 0:30');

  setDeviceTime(addSeconds(startTime, 30));
  await pressButton('Send a new code');

  expect(await screen.findByText(/^We sent a new code/)).toBeOnTheScreen();
});

test('returns from the code to the typed e-mail on the hardware back button', async () => {
  const email = generateEmail();
  await openCodeStep(email);

  pressHardwareBack();

  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue(email);
});

test('resets a forgotten password with a code', async () => {
  const { email } = await createAccount(backend);
  await openSignIn(email);

  await pressButton('Use a password instead');
  await pressButton('Forgot password?');
  await fillFields({ [CODE_LABEL]: await waitForSignInCode(email), 'New password': NEW_PASSWORD });
  await pressButton('Save password');

  await expectNewPasswordToWork(email);
});

test('confirms an old session with a code, then saves the password already typed', async () => {
  const account = await createAccount(backend);
  await renderApp({ account, path: 'account' });
  // The Auth emulator never requires a recent sign-in.
  interceptCalls('accounts:update', async () => {
    restoreCalls('accounts:update');
    const error = { message: 'CREDENTIAL_TOO_OLD_LOGIN_AGAIN' };
    return new Response(JSON.stringify({ error }), { status: 400 });
  });

  await pressButton('Change password');
  await fillFields({ 'New password': NEW_PASSWORD });
  await pressButton('Save password');
  await fillFields({ [CODE_LABEL]: await waitForSignInCode(account.email) });

  await expectNewPasswordToWork(account.email);
});
