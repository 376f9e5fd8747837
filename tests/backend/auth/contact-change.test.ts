import { expect, test } from 'vitest';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();

async function requestContactCodes(person, contact) {
  await person.call('POST /api/me/contact-codes', { body: { contact } });
  const [currentCode, newCode] = [person.contact, contact].map((to) =>
    world.outbox.getLatestCode(to),
  );
  return { contact, currentCode, newCode };
}
const confirmContact = (person, body) => person.call('PUT /api/me/contact', { body });

test('with both codes, a phone is added and signs in to the same account', async () => {
  const person = await world.createUser();
  const user = await confirmContact(person, await requestContactCodes(person, '+12095550170'));
  expect(user).toMatchObject({ email: person.contact, phone: '+12095550170' });
  expect((await world.signIn('+12095550170')).id).toBe(person.id);
});

test('a changed address no longer leads to the account', async () => {
  const person = await world.createUser();
  await confirmContact(person, await requestContactCodes(person, 'moved@example.org'));
  expect((await world.signIn(person.contact)).id).not.toBe(person.id);
});

test('a stolen session is not enough: the refusal names the wrong code', async () => {
  const person = await world.createUser();
  const codes = await requestContactCodes(person, 'thief@example.org');
  await expect(
    confirmContact(person, { ...codes, currentCode: codes.newCode }),
  ).rejects.toMatchObject({
    code: 'WRONG_CODE',
    fields: { currentCode: 'INVALID' },
  });
  expect(await person.call('GET /api/me')).toMatchObject({ email: person.contact });
});

test("a code for a change doesn't sign anyone in", async () => {
  const person = await world.createUser();
  const { currentCode } = await requestContactCodes(person, 'other@example.org');
  const body = { contact: person.contact, code: currentCode };
  expect((await world.anonymous.send('POST /api/auth/session', { body })).status).toBe(401);
});

test("another account's contact is refused only after its code was entered", async () => {
  const [person, other] = [await world.createUser(), await world.createUser()];
  const codes = await requestContactCodes(person, other.contact);
  await expect(confirmContact(person, codes)).rejects.toMatchObject({ code: 'CONTACT_TAKEN' });
});

test("the account's current contact is refused as the new one", async () => {
  const person = await world.createUser();

  await expect(requestContactCodes(person, person.contact)).rejects.toMatchObject({
    fields: { contact: 'SAME_CONTACT' },
  });
});
