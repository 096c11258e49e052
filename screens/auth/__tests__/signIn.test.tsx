import { fetchSentCodes } from '@/dev/server/inboxClient';
import { startPhone } from '@/tests/support/phones';
import { renderApps } from '@/tests/support/renderApps';
import { createUser } from '@/tests/support/users';

async function openApp(user = null) {
  const phone = await startPhone(user);
  const [app] = renderApps(phone);
  return { phone, app };
}

function createEmail() {
  return `${crypto.randomUUID()}@example.com`;
}

async function submitEmail(app, email) {
  await app.pressControl('E-mail', 'radio');
  await app.enterText('E-mail address', email);
  await app.pressControl('Send code');
}

async function receiveCode(app, email) {
  await submitEmail(app, email.toUpperCase());
  await app.findByText('Enter your code');
  return (await fetchSentCodes()).find(({ to }) => to === email).code;
}

test('a new user reaches Profile setup', async () => {
  const { app } = await openApp();

  await app.enterText('Six-digit code', await receiveCode(app, createEmail()));

  expect(await app.findByText('What should we call you?')).toBeOnTheScreen();
});

test('a returning user who pastes the code with a space reaches Map', async () => {
  const user = await createUser('Mara');
  const { app } = await openApp();
  const code = await receiveCode(app, user.email);

  await app.enterText('Six-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await app.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
});

describe('an incorrect code', () => {
  let app, incorrectCode;

  beforeEach(async () => {
    ({ app } = await openApp());
    const code = await receiveCode(app, createEmail());
    incorrectCode = `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;
    await app.enterText('Six-digit code', incorrectCode);
    await app.findByRole('alert');
  });

  test('shows the remaining attempts', () => {
    expect(app.getByRole('alert')).toHaveTextContent('That code isn’t right. You have 4 tries left.');
  });

  test('remains in the field', () => {
    expect(app.getByLabelText('Six-digit code')).toHaveDisplayValue(incorrectCode);
  });

  test('cannot be submitted again', () => {
    expect(app.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });
});

test('a new code is offered only after a countdown', async () => {
  const { app } = await openApp();

  await receiveCode(app, createEmail());

  expect(app.getByText(/^New code in 0:\d\d$/)).toBeOnTheScreen();
  expect(app.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});

test('an incomplete phone number gets a message beside the field', async () => {
  const { app } = await openApp();
  await app.enterText('Phone number', '06 12');

  await app.pressControl('Send code');

  expect(await app.findByRole('alert')).toHaveTextContent(/^Check the number/);
});

test('Retry sends the code once the server is reachable', async () => {
  const { phone, app } = await openApp();
  await phone.setOnline(false);
  await submitEmail(app, createEmail());
  await app.findByText(/^Can’t reach Flockway/);
  await phone.setOnline(true);

  await app.pressControl('Retry');

  expect(await app.findByText('Enter your code')).toBeOnTheScreen();
});

test('sending a code again within the resend interval returns to the code form', async () => {
  const { app } = await openApp();
  await receiveCode(app, createEmail());
  await app.pressControl('Back');

  await app.pressControl('Send code');

  expect(await app.findByText('Enter your code')).toBeOnTheScreen();
});

describe('Profile setup', () => {
  test('returns to Sign-in for another account', async () => {
    const { app } = await openApp(await createUser(''));

    await app.pressControl('Use another account');

    expect(await app.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });

  test('leads to Map', async () => {
    const { app } = await openApp(await createUser(''));
    await app.enterText('Nickname', ' Mara ');

    await app.pressControl('Continue');

    expect(await app.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  });

  test.each([1, 21])('refuses a nickname of %d characters', async (length) => {
    const { app } = await openApp(await createUser(''));
    await app.enterText('Nickname', 'n'.repeat(length));

    await app.pressControl('Continue');

    expect(await app.findByRole('alert')).toHaveTextContent('Use 2 to 20 characters.');
  });
});
