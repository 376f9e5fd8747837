// Links, storage, the back button, the background and Hermes.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';
import * as apiClient from '@/services/api/client';
import { monitorConnection } from '@/services/connection';
import { signOut } from '@/services/sign-out';
import { deviceStorage, loadDeviceStorage } from '@/services/storage/device-storage';
import { createUser, pressControl, renderApp, signIn } from './support/app';
import { files } from './support/file-system-mock';

const createAna = () => createUser({ displayName: 'Ana' });

const signInAsAna = () => act(async () => signIn(await createAna()));

describe('links', () => {
  const listeners = new Set();
  const openLink = (url) => act(async () => listeners.forEach((listener) => listener({ url })));

  beforeEach(() => {
    Linking.addEventListener.mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });

  test.each([
    'https://rides.example.org/requests?as=driver',
    'tuleruta://requests?as=driver',
    'exp://192.0.2.1:8081/--/requests?as=driver',
  ])('%s, opened on the sign-in screen, is shown after sign-in', async (url) => {
    await renderApp(null);
    await openLink(url);

    await signInAsAna();

    expect(await screen.findByRole('tab', { name: 'Requests' })).toBeSelected();
    expect(await screen.findByRole('radio', { name: 'Driver' })).toBeChecked();
  });

  test('a link opened while signed in is shown at once', async () => {
    await renderApp(await createAna());
    await screen.findByText('Hi, Ana');

    await openLink('https://rides.example.org/pro');

    expect(await screen.findByText('Points per ride')).toBeOnTheScreen();
  });

  test('the screen of a launch link has Home behind it', async () => {
    await renderApp(await createAna(), '/pro');

    await pressControl('Back');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('storage', () => {
  test('a token that cannot be decrypted leads to sign-in', async () => {
    await signInAsAna();
    jest.spyOn(SecureStore, 'getItemAsync').mockRejectedValue(new Error('Could not decrypt'));

    await renderApp(null);

    expect(await screen.findByText('Sign in or join')).toBeOnTheScreen();
  });

  test('a keystore that cannot write prevents neither sign-in nor sign-out', async () => {
    jest.spyOn(SecureStore, 'setItemAsync').mockRejectedValue(new Error('Could not encrypt'));
    await renderApp(null);
    await screen.findByText('Sign in or join');
    await signInAsAna();
    await screen.findByText('Hi, Ana');

    await act(signOut);

    expect(await screen.findByText('Sign in or join')).toBeOnTheScreen();
  });

  test('an item too large to read does not hide the others', async () => {
    await AsyncStorage.clear();
    await AsyncStorage.multiSet([
      ['tuleruta.large', '…'],
      ['tuleruta.small', 'value'],
    ]);
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

    await loadDeviceStorage();

    expect(['large', 'small'].map(deviceStorage.getItem)).toEqual([null, 'value']);
  });

  test('sign-out deletes the exported account data', async () => {
    const user = await createAna();
    await renderApp(user, '/settings');
    await pressControl(/Download my data/);
    await waitFor(() => expect([...files.values()]).toEqual([expect.stringContaining(user.email)]));

    await act(signOut);

    expect(files.size).toBe(0);
  });
});

test('an app that returns from the background offline checks the connection at once', () => {
  const stopMonitoring = monitorConnection();
  const callApi = jest.spyOn(apiClient, 'callApi').mockResolvedValue(undefined);
  focusManager.setFocused(false);
  onlineManager.setOnline(false);

  focusManager.setFocused(true);
  stopMonitoring();
  onlineManager.setOnline(true);

  expect(callApi).toHaveBeenCalledWith('GET /api/health');
});

test('the hour after midnight is 00, although Hermes on Android formats it as 24', () => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h24' }),
    );

  jest.isolateModules(() => {
    const { getWallClock } = jest.requireActual('@tuleruta/contract/calendar');
    expect(getWallClock(new Date('2027-03-01T00:30:00-08:00'))).toEqual({
      date: '2027-03-01',
      time: '00:30',
    });
  });
});
