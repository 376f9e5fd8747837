import type { User } from '@tuleruta/contract/schemas/users';

const serializeStore = (state: object): string => JSON.stringify({ state, version: 1 });

/** The items that the web app puts in localStorage on sign-in. */
export function getSignedInStorage(token: string, user: User): { name: string; value: string }[] {
  return [
    { name: 'tuleruta.token', value: token },
    { name: 'tuleruta.account.session', value: serializeStore({ user, role: user.defaultRole }) },
    { name: 'tuleruta.language', value: serializeStore({ language: user.language }) },
  ];
}
