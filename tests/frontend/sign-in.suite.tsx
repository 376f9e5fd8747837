import { screen } from '@testing-library/react-native';
import { readSecret, writeSecret } from '@/services/storage/secret-storage';
import {
  createEmailAddress,
  createUser,
  enterText,
  getLatestCode,
  pressControl,
  renderApp,
} from './support/app';
import { holdRequests } from './support/request-faults';

test('a wrong code shows an inline error, and is cleared for the next one', async () => {
  const contact = createEmailAddress();
  await renderApp(null);
  await enterText('Phone or e-mail', contact);
  await pressControl('Send code');
  await screen.findByText('Enter your code');

  await enterText(
    '6-digit code',
    (await getLatestCode(contact)) === '000000' ? '111111' : '000000',
  );

  await screen.findByText(/That code isn’t right/);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('the code works although the contact was edited while it was being sent', async () => {
  const contact = createEmailAddress();
  await renderApp(null);
  await enterText('Phone or e-mail', contact);
  const releaseRequests = holdRequests('POST /api/auth/code');
  await pressControl('Send code');
  await enterText('Phone or e-mail', `${contact}x`);
  releaseRequests();
  await screen.findByText('Enter your code');

  await enterText('6-digit code', await getLatestCode(contact));

  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

test('a stored session opens on Home', async () => {
  await renderApp(await createUser({ displayName: 'Ana' }));

  expect(await screen.findByText('Hi, Ana')).toBeOnTheScreen();
});

test('a token left in the keychain by an earlier install is deleted', async () => {
  await writeSecret('tuleruta.token', (await createUser({ displayName: 'Ana' })).token);

  await renderApp(null);

  await screen.findByText('Sign in or join');
  expect(await readSecret('tuleruta.token')).toBeNull();
});
