// A device is a session that has a push token.

import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { UserRow } from '../users/repository';

export interface Device extends Pick<UserRow, 'language' | 'notifications'> {
  sessionId: string;
  userId: string;
  token: string;
}

export const findDevices = (db: Database, by: 'id' | 'userId', ids: string[]): Promise<Device[]> =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([
      'sessions.id as sessionId',
      'userId',
      'pushToken as token',
      'language',
      'notifications',
    ])
    .where(`sessions.${by}`, '=', sql<string>`ANY(${ids})`)
    .where('pushToken', 'is not', null)
    .$narrowType<{ token: string }>()
    .execute();
