/** The items that the app stores on sign-in. */
export function getSignedInStorage(token, user) {
  const serializeStore = (state) => JSON.stringify({ state, version: 1 });
  return [
    { name: 'tuleruta.token', value: token },
    { name: 'tuleruta.account.session', value: serializeStore({ user, role: user.defaultRole }) },
    { name: 'tuleruta.language', value: serializeStore({ language: user.language }) },
  ];
}
