import { expect, test } from 'vitest';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();

async function requestContactCodes(user, contact) {
  await user.call('POST /api/me/contact-codes', { body: { contact } });
  const [currentCode, newCode] = [user.contact, contact].map((to) =>
    world.outbox.getLatestCode(to),
  );
  return { contact, currentCode, newCode };
}
const confirmContact = (user, body) => user.call('PUT /api/me/contact', { body });

test('with both codes, a phone is added and signs in to the same account', async () => {
  const user = await world.createUser();
  const profile = await confirmContact(user, await requestContactCodes(user, '+12095550170'));
  expect(profile).toMatchObject({ email: user.contact, phone: '+12095550170' });
  expect((await world.signIn('+12095550170')).id).toBe(user.id);
});

test('a changed address no longer leads to the account', async () => {
  const user = await world.createUser();
  await confirmContact(user, await requestContactCodes(user, 'moved@example.org'));
  expect((await world.signIn(user.contact)).id).not.toBe(user.id);
});

test('a stolen session is not enough: the refusal names the wrong code', async () => {
  const user = await world.createUser();
  const codes = await requestContactCodes(user, 'thief@example.org');
  await expect(
    confirmContact(user, { ...codes, currentCode: codes.newCode }),
  ).rejects.toMatchObject({
    code: 'WRONG_CODE',
    fields: { currentCode: 'INVALID' },
  });
  expect(await user.call('GET /api/me')).toMatchObject({ email: user.contact });
});

test("a code for a change doesn't sign anyone in", async () => {
  const user = await world.createUser();
  const { currentCode } = await requestContactCodes(user, 'other@example.org');
  const body = { contact: user.contact, code: currentCode };
  expect((await world.anonymous.send('POST /api/auth/session', { body })).status).toBe(401);
});

test("another account's contact is refused only after its code was entered", async () => {
  const [user, other] = [await world.createUser(), await world.createUser()];
  const codes = await requestContactCodes(user, other.contact);
  await expect(confirmContact(user, codes)).rejects.toMatchObject({ code: 'CONTACT_TAKEN' });
});

test("the account's current contact is refused as the new one", async () => {
  const user = await world.createUser();

  await expect(requestContactCodes(user, user.contact)).rejects.toMatchObject({
    fields: { contact: 'SAME_CONTACT' },
  });
});
