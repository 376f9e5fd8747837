import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { transact } from '../../infrastructure/transaction';
import { sendCode } from './code-service';
import {
  changeContact,
  sendContactCodes,
  signIn,
  createSignInChallenge,
  type OnContactClaimed,
} from './service';
import { movePushToken } from './session-repository';
import { deleteExpiredCredentials, endSessions } from './session-service';

export function registerAuth(api: Api, context: Context, onContactClaimed: OnContactClaimed): void {
  context.scheduler.repeat(deleteExpiredCredentials);

  api.route('POST /api/auth/code', ({ body, request }) =>
    sendCode(context, createSignInChallenge(body.contact, request.ip), body.language),
  );
  api.route('POST /api/auth/session', ({ body, request }) =>
    signIn(context, createSignInChallenge(body.contact, request.ip), body.code, onContactClaimed),
  );
  // The authentication hook has already validated the token.
  api.route('GET /api/auth/session', () => undefined);
  api.route('DELETE /api/auth/session', ({ userId, sessionId }) =>
    transact(context, (work) => endSessions(work, userId, sessionId)),
  );
  api.route('DELETE /api/auth/sessions', ({ userId }) =>
    transact(context, (work) => endSessions(work, userId)),
  );

  api.route('PUT /api/me/push-token', ({ sessionId, body }) =>
    transact(context, ({ db }) => movePushToken(db, sessionId, body.token)),
  );
  api.route('DELETE /api/me/push-token', ({ sessionId }) =>
    movePushToken(context.db, sessionId, null),
  );

  api.route('POST /api/me/contact-codes', ({ userId, body, request }) =>
    sendContactCodes(context, { ...body, userId, ip: request.ip }),
  );
  api.route('PUT /api/me/contact', ({ userId, body, request }) =>
    changeContact(context, { ...body, userId, ip: request.ip }, onContactClaimed),
  );
}
