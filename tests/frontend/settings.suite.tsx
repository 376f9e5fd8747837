import { createReadStream } from 'node:fs';
import { screen } from '@testing-library/react-native';
import axios from 'axios';
import { API_URL } from '@/constants/config';
import * as apiClient from '@/services/api/client';
import * as photoPicker from '@/services/files/pick-photo';
import { formatContact } from '@/utils/format-contact';
import { createEmailAddress, createUser, enterText, pressControl, renderApp } from './support/app';
import { failNextRequest } from './support/request-faults';

test('an e-mail address can wrap before its punctuation', () => {
  expect(formatContact('ana.ruiz@example.org').split('\u200B')).toEqual([
    'ana',
    '.ruiz',
    '@example',
    '.org',
  ]);
});

test('the car is saved', async () => {
  const driver = await createUser({ displayName: 'Luis' });
  await renderApp(driver, '/settings/car');

  await enterText('Make', 'Honda');
  await enterText('Model', 'Civic');
  await enterText('Color', 'Blue');
  await enterText('Plate (optional)', '8ABC123');
  await pressControl('Save');
  await screen.findByText('Car saved');

  const { car } = await driver.call('GET /api/me');
  expect(car).toEqual({ make: 'Honda', model: 'Civic', color: 'Blue', plate: '8ABC123' });
});

describe('after a profile save that uploaded the photo and then failed', () => {
  // React Native's FormData reads its file in native code, so Node uploads one instead.
  async function uploadPhoto({ token }) {
    const photo = createReadStream(require.resolve('@/assets/icon.png'));
    const headers = { authorization: `Bearer ${token}` };
    return (await axios.putForm(`${API_URL}/api/me/photo`, { photo }, { headers })).data;
  }

  async function failSaveAfterUpload() {
    const rider = await createUser({ displayName: 'Ana' });
    jest.spyOn(photoPicker, 'pickPhoto').mockResolvedValue('file:///photo.jpg');
    jest.spyOn(apiClient, 'uploadForm').mockImplementation(() => uploadPhoto(rider));
    failNextRequest('PATCH /api/me');
    await renderApp(rider, '/settings/profile');
    await pressControl(/Add a photo/);
    await screen.findByText('Change photo');
    await pressControl('Save');
    await screen.findByText(/^We can’t reach TuleRuta/);
    return rider;
  }

  test('saving again does not repeat the upload', async () => {
    await failSaveAfterUpload();

    await pressControl('Save');
    await screen.findByText('Profile saved');

    expect(apiClient.uploadForm).toHaveBeenCalledTimes(1);
  });

  test('removing the photo deletes it from the server', async () => {
    const rider = await failSaveAfterUpload();

    await pressControl('Remove photo');
    await pressControl('Save');
    await screen.findByText('Profile saved');

    expect((await rider.call('GET /api/me')).photoUrl).toBeNull();
  });
});

test('starting a contact change over clears the codes that were typed', async () => {
  const contact = createEmailAddress();
  const codeLabel = `Code sent to ${formatContact(contact)}`;
  await renderApp(await createUser({ displayName: 'Ana' }), '/settings/contact');
  await enterText('New e-mail address', contact);
  await pressControl('Send codes');
  await enterText(codeLabel, '123456');

  await pressControl('Start over');
  await pressControl('Send codes');

  expect(await screen.findByLabelText(codeLabel)).toHaveDisplayValue('');
});
