import sharp from 'sharp';

export const createBlankImage = (width = 600, height = 400) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' }, limitInputPixels: false });

export async function uploadPhoto(user, bytes) {
  const body = new FormData();
  body.set('photo', new Blob([bytes]), 'photo.jpg');
  const headers = { authorization: `Bearer ${user.token}` };
  const response = await fetch(`${user.url}/api/me/photo`, { method: 'PUT', headers, body });
  return { status: response.status, ...(await response.json()) };
}
