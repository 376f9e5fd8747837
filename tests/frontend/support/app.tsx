import { randomUUID } from 'node:crypto';
import { act, cleanupAsync, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { resolveEndpoint } from '@tuleruta/contract/endpoint-path';
import axios from 'axios';
import { router } from 'expo-router';
import { API_URL } from '@/constants/config';
import { routeFiles } from '@/root/route-files';
import { TuleRutaApp } from '@/root/tuleruta-app';
import { clearSession, startSession } from '@/services/session';

// Compiling the screens on first use would count against a query's timeout.
routeFiles.keys().forEach(routeFiles);

afterEach(async () => {
  await cleanupAsync();
  await clearSession();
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
export async function createPerson(profile) {
  const contact = createEmailAddress();
  await callBackend('POST /api/auth/code', { body: { contact } });
  const code = await getLatestCode(contact);
  const { token } = await callBackend('POST /api/auth/session', { body: { contact, code } });
  const call = (endpoint, input?) => callBackend(endpoint, input, token);
  const user = await call('PATCH /api/me', { body: { acceptTerms: true, ...profile } });
  return { ...user, token, call };
}

/** Renders the whole app, signed in as `person` unless that is null. */
export async function renderApp(person, path = '/', services = {}) {
  if (person) await startSession(person.token, await person.call('GET /api/me'));
  await renderAsync(<TuleRutaApp services={services} />);
  if (!person) return;
  await screen.findAllByRole('tab');
  if (path !== '/') await act(async () => router.navigate(path));
}

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
