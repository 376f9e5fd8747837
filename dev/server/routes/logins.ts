import { toSinglePage } from '@tuleruta/backend/infrastructure/database/paging';
import { refuse } from '@tuleruta/backend/infrastructure/refusal';
import { transact } from '@tuleruta/backend/infrastructure/transaction';
import { startSession } from '@tuleruta/backend/modules/auth/session-service';
import { readContact } from '@tuleruta/backend/modules/users/contact';
import { findUserByContact } from '@tuleruta/backend/modules/users/repository';
import * as z from 'zod';
import { DEMO_CONTACTS, listDemoLogins } from '../demo/logins';
import type { DevRoutes } from '../dev-server';

export const addLoginRoutes: DevRoutes = (app, context) => {
  app.get('/logins', async () => toSinglePage(await listDemoLogins(context.db)));

  // Sends no code, since a contact gets only ten a day.
  const login = z.object({ contact: z.enum(DEMO_CONTACTS) });
  app.post('/logins', { schema: { body: login } }, ({ body }) =>
    transact(context, async (work) => {
      const user = await findUserByContact(work.db, readContact(body.contact));
      if (!user) refuse('NOT_FOUND');
      if (user.suspendedAt) refuse('SUSPENDED');
      return { token: await startSession(work, user.id) };
    }),
  );
};
