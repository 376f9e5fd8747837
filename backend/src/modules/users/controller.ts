import multipart from '@fastify/multipart';
import { MAX_PHOTO_BYTES } from '@tuleruta/contract/limits';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { refuse } from '../../infrastructure/refusal';
import { findPhoto, findUser } from './repository';
import { setPhoto, updateProfile } from './service';
import { toUser } from './views';

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const upload = await request
    .file()
    .then((file) => file?.toBuffer())
    .catch((error: { statusCode?: number }) =>
      refuse(error.statusCode === 413 ? 'TOO_LARGE' : 'INVALID_PHOTO'),
    );
  return upload ?? refuse('INVALID_PHOTO');
}

export async function registerUsers(api: Api, context: Context): Promise<void> {
  await api.app.register(multipart, { limits: { fileSize: MAX_PHOTO_BYTES, files: 1, parts: 4 } });

  api.route('GET /api/me', async ({ userId }) =>
    toUser((await findUser(context.db, userId)) ?? refuse('UNAUTHENTICATED')),
  );
  api.route('PATCH /api/me', ({ userId, body }) => updateProfile(context, userId, body));
  api.route('PUT /api/me/photo', async ({ userId, request }) =>
    setPhoto(context, userId, await readUpload(request)),
  );
  api.route('DELETE /api/me/photo', ({ userId }) => setPhoto(context, userId, null));
  api.route('GET /api/photos/:id', async ({ params, reply }) => {
    const image = (await findPhoto(context.db, params.id)) ?? refuse('NOT_FOUND');
    reply.header('cache-control', 'private, max-age=2592000, immutable');
    return image;
  });
}
