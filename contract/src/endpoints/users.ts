import * as z from 'zod';
import { byId } from '../schemas/fields';
import { profileChanges, user } from '../schemas/users';
import { hourly, type EndpointTable } from './definition';

export const userEndpoints = {
  'GET /api/me': { summary: 'The signed-in person', access: 'user', response: user },
  'PATCH /api/me': {
    summary: 'Change the profile',
    access: 'user',
    body: profileChanges,
    response: user,
  },
  'DELETE /api/me': { summary: 'Delete the account', access: 'user' },
  'GET /api/me/export': {
    summary: "All of the person's data",
    access: 'user',
    rate: hourly(10),
    response: z.record(z.string(), z.unknown()),
  },
  'PUT /api/me/photo': {
    summary: 'Set the photo: one image of 5 MB at most',
    access: 'user',
    rate: hourly(20),
    upload: true,
    response: user,
  },
  'DELETE /api/me/photo': { summary: 'Remove the photo', access: 'user', response: user },
  'GET /api/photos/:id': {
    summary: 'A photo, by the unguessable id in a `photoUrl`',
    access: 'public',
    params: byId,
    produces: 'image/webp',
  },
} as const satisfies EndpointTable;
