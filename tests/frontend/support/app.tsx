import { randomUUID } from 'node:crypto';
import { format } from 'node:util';
import { focusManager } from '@tanstack/react-query';
import { act, cleanupAsync, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { resolveEndpoint } from '@tuleruta/contract/endpoint-path';
import axios from 'axios';
import * as Linking from 'expo-linking';
import { API_URL } from '@/constants/config';
import { routeFiles } from '@/root/route-files';
import { TuleRutaApp } from '@/root/tuleruta-app';
import { clearSession, startSession } from '@/services/session';
import { createCarpool, EVERY_DAY } from '../../backend/rides/support';

// Compiling the screens on first use would count against a query's timeout.
routeFiles.keys().forEach(routeFiles);

let consoleProblems;

beforeEach(() => {
  consoleProblems = [];
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => consoleProblems.push(format(...parts)));
  }
});

afterEach(async () => {
  await cleanupAsync();
  jest.restoreAllMocks();
  await clearSession();
  focusManager.setFocused(true);
  expect(consoleProblems).toEqual([]);
});

async function callBackend(endpoint, { params, query, body } = {}, token?) {
  const { method, path } = resolveEndpoint(endpoint, params);
  const headers = token && { authorization: `Bearer ${token}` };
  const data = body ?? (method === 'GET' ? undefined : {});
  return (await axios({ method, url: API_URL + path, params: query, data, headers })).data;
}

export const createEmailAddress = () => `${randomUUID()}@example.org`;

export async function getLatestCode(contact) {
  const { items } = await callBackend('GET /dev/outbox');
  return /\d{6}/.exec(items.find(({ to }) => to === contact).text)[0];
}

/** An account with a finished profile. `call` uses the API as that account. */
export async function createUser(profile) {
  const contact = createEmailAddress();
  await callBackend('POST /api/auth/code', { body: { contact } });
  const code = await getLatestCode(contact);
  const { token } = await callBackend('POST /api/auth/session', { body: { contact, code } });
  const call = (endpoint, input?) => callBackend(endpoint, input, token);
  const user = await call('PATCH /api/me', { body: { acceptTerms: true, ...profile } });
  return { ...user, url: API_URL, token, call };
}

export const createDailyCarpool = (routeFields = {}) =>
  createCarpool({ createUser }, { days: EVERY_DAY, ...routeFields });

export const staff = {
  token: process.env.STAFF_TOKEN,
  call: (endpoint, input?) => callBackend(endpoint, input, staff.token),
};

export const signIn = async (user) => startSession(user.token, await user.call('GET /api/me'));

/** Launches the whole app by a link to `path`, signed in as `user` unless that is null. */
export async function renderApp(user, path = '/', services = {}) {
  if (user) await signIn(user);
  jest.spyOn(Linking, 'getLinkingURL').mockReturnValueOnce(`tuleruta:/${path}`);
  await renderAsync(<TuleRutaApp services={services} />);
}

export const setAppActive = (isActive) => act(async () => focusManager.setFocused(isActive));

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false, busy: false });
  await act(async () => fireEvent.press(control));
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
