import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { postRoute } from '../support/carpool';
import { createBlankImage, uploadPhoto } from '../support/photos';
import { setUpSharedWorld } from '../support/shared-world';

const world = setUpSharedWorld();
const updateProfile = (user, body) => user.call('PATCH /api/me', { body });

describe('profile', () => {
  test("an account can't post until it has a name and has accepted the terms", async () => {
    const user = await world.signIn('new@example.org');
    await updateProfile(user, { displayName: '  María   José ' });
    await expect(postRoute(user)).rejects.toMatchObject({ code: 'PROFILE_INCOMPLETE' });
    await updateProfile(user, { acceptTerms: true });
    expect((await postRoute(user)).driver.displayName).toBe('María José');
  });

  test.each([
    ['李', 'TOO_SHORT'],
    ['\u200b\u200b\u200b', 'REQUIRED'],
    ['🚗'.repeat(41), 'TOO_LONG'],
    ['a\u0000b', 'BAD_CHARACTERS'],
    ['a\ud800b', 'BAD_CHARACTERS'],
  ])('the name %j is refused as %s, and nothing changes', async (displayName, problem) => {
    const user = await world.createUser();
    await expect(updateProfile(user, { displayName, language: 'es' })).rejects.toMatchObject({
      status: 400,
      fields: { displayName: problem },
    });
    expect(await user.call('GET /api/me')).toMatchObject({ language: 'en' });
  });

  test('a direction override is dropped from a name', async () => {
    const user = await updateProfile(await world.createUser(), { displayName: 'Ana\u202e' });
    expect(user.displayName).toBe('Ana');
  });

  test('forty emoji are forty characters', async () => {
    const displayName = '🚗'.repeat(40);
    expect(await updateProfile(await world.createUser(), { displayName })).toMatchObject({
      displayName,
    });
  });

  test("a client can't give itself Pro, points or staff rights", async () => {
    const user = await updateProfile(await world.createUser(), {
      isPro: true,
      points: 900,
      isStaff: true,
    });
    expect(user).toMatchObject({ isPro: false, points: 0, isStaff: false });
  });

  test('changing one switch leaves the others', async () => {
    const user = await world.createUser();
    await updateProfile(user, { notifications: { alerts: false } });
    const { notifications } = await updateProfile(user, {
      notifications: { remindersByMail: true },
    });
    expect(notifications).toMatchObject({ alerts: false, remindersByMail: true, messages: true });
  });
});

describe('photo', () => {
  test('is stored without its EXIF data, and is gone once replaced', async () => {
    const user = await world.createUser();
    const taken = await createBlankImage()
      .withExif({ IFD0: { Artist: 'At home' } })
      .jpeg()
      .toBuffer();
    const { photoUrl } = await uploadPhoto(user, taken);
    const served = await (await fetch(world.url + photoUrl)).arrayBuffer();
    const { width, height, exif } = await sharp(served).metadata();
    expect({ width, height, exif }).toEqual({ width: 256, height: 256, exif: undefined });

    await uploadPhoto(user, taken);
    expect((await fetch(world.url + photoUrl)).status).toBe(404);
  });

  test.each([
    ['text', () => Buffer.from('not a picture'), 'INVALID_PHOTO'],
    [
      'an SVG',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      'INVALID_PHOTO',
    ],
    [
      'a small file of huge dimensions',
      () => createBlankImage(9000, 9000).png().toBuffer(),
      'INVALID_PHOTO',
    ],
    ['over 5 MB', () => Buffer.alloc(5 * 1024 * 1024 + 1), 'TOO_LARGE'],
  ])('is refused when it is %s', async (_, makeFile, code) => {
    const user = await world.createUser();
    expect(await uploadPhoto(user, await makeFile())).toMatchObject({ code });
    expect(await user.call('GET /api/me')).toMatchObject({ photoUrl: null });
  });
});
