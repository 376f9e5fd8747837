import { waitFor } from '@testing-library/react-native';
import { deviceStorage } from '@/services/storage/device-storage';
import { removeRider } from '../backend/rides/support';
import { createDailyCarpool, renderApp } from './support/app';

const waitUntilStored = (text) =>
  waitFor(() => expect(deviceStorage.getItem('account.queries')).toContain(text));

test('a removal reaches the stored requests although their tab was never opened', async () => {
  const { driver, rider } = await createDailyCarpool();
  await renderApp(rider);
  await waitUntilStored('"status":"accepted"');
  await removeRider(driver, rider);
  await waitUntilStored('"status":"removed"');
  expect(deviceStorage.getItem('account.queries')).not.toContain('"status":"accepted"');
});
