import { act, screen } from '@testing-library/react-native';
import { callApi } from '@/services/api/client';
import { deleteAccount, signOut } from '@/services/sign-out';
import { showToast } from '@/services/toast';
import { createUser, renderApp, signIn } from './support/app';

async function openHome() {
  const rider = await createUser({ displayName: 'Ana' });
  await renderApp(rider);
  await screen.findByText('Hi, Ana');
  return rider;
}

test('the sign-in screen explains a session that was ended from another device', async () => {
  const rider = await openHome();

  await act(() => rider.call('DELETE /api/auth/sessions'));

  expect(await screen.findByText(/^You were signed out on this device/)).toBeOnTheScreen();
});

test('the sign-in screen confirms that the account was deleted', async () => {
  await openHome();

  await act(deleteAccount);

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
});

test("the next account does not see the previous account's toast", async () => {
  const nextRider = await createUser({ displayName: 'Luis' });
  await openHome();
  await act(async () => showToast('Rex is blocked'));

  await act(signOut);
  await act(() => signIn(nextRider));

  await screen.findByText('Hi, Luis');
  expect(screen.queryByText('Rex is blocked')).toBeNull();
});

test('a response that arrives after sign-out is rejected', async () => {
  const rider = await createUser({ displayName: 'Ana' });
  await signIn(rider);

  const [download] = await Promise.allSettled([callApi('GET /api/me/export'), signOut()]);

  expect(download).toMatchObject({ status: 'rejected', reason: { code: 'UNAUTHENTICATED' } });
});
