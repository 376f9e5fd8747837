/** What the app leaves in localStorage after a sign-in. */
export const signedInStorage = (token, user) => [
  { name: 'tuleruta.token', value: token },
  { name: 'tuleruta.user', value: JSON.stringify(user) },
];
