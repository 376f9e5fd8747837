// What staff can do. Each action is recorded in the transaction that carries it out.

import type { ParsedInput } from '@tuleruta/contract/api';
import { TIME_ZONE } from '@tuleruta/contract/calendar';
import type { Page } from '@tuleruta/contract/schemas/fields';
import type { Member } from '@tuleruta/contract/schemas/staff';
import { DateTime } from 'luxon';
import type { Context } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/connection';
import { toSinglePage } from '../../infrastructure/database/paging';
import { refuse } from '../../infrastructure/refusal';
import { transact, transactAlone, type Work } from '../../infrastructure/transaction';
import { endSessions } from '../auth/session-service';
import { maskContacts } from '../chat/contact-masking';
import { refreshChatPartners } from '../chat/service';
import { withdrawPerson } from '../routes/service';
import { findReport, markClosed } from '../safety/report-repository';
import { grantPro } from '../subscriptions/pro-service';
import { readContact } from '../users/contact';
import { findUserByContact, lockUsers, updateUser, type UserRow } from '../users/repository';
import { listMembers } from './member-repository';
import { findNotesAbout, insertAction, updateNote, type NewAction } from './record-repository';

interface Action {
  staffId: string;
  subjectId: string;
  note: string;
}

const LOOKS_LIKE_CONTACT = /@|^\P{L}{10,}$/u;

async function record(work: Work, action: Omit<NewAction, 'createdAt'>): Promise<void> {
  await insertAction(work.db, { ...action, createdAt: work.now });
  work.changed([action.staffId ?? null], 'staff');
}

const lockSubject = async ({ db }: Work, { subjectId }: Action): Promise<UserRow> =>
  (await lockUsers(db, [subjectId]))[0] ?? refuse('NOT_FOUND');

export const readMember = async (db: Database, id: string): Promise<Member> =>
  (await listMembers(db, { id })).items[0] ?? refuse('NOT_FOUND');

export async function findMembers(
  db: Database,
  { q, ...page }: ParsedInput<'POST /api/staff/people/search'>['body'],
): Promise<Page<Member>> {
  if (!LOOKS_LIKE_CONTACT.test(q)) return listMembers(db, { ...page, name: q });
  const user = await findUserByContact(db, readContact(q));
  return user ? listMembers(db, { ...page, id: user.id }) : toSinglePage([]);
}

export const suspend = (context: Context, action: Action): Promise<Member> =>
  transactAlone(context, async (work) => {
    const { id, isStaff, suspendedAt } = await lockSubject(work, action);
    // Or the staff could lock each other, and themselves, out.
    if (isStaff) refuse('FORBIDDEN');
    if (!suspendedAt) {
      await updateUser(work.db, id, { suspendedAt: work.now });
      await withdrawPerson(work, id, 'pause');
      await endSessions(work, id);
      await refreshChatPartners(work, id);
      await record(work, { ...action, kind: 'suspend' });
    }
    return readMember(work.db, id);
  });

export const reinstate = (context: Context, action: Action): Promise<Member> =>
  transact(context, async (work) => {
    const { id, suspendedAt } = await lockSubject(work, action);
    if (suspendedAt) {
      await updateUser(work.db, id, { suspendedAt: null });
      await refreshChatPartners(work, id);
      await record(work, { ...action, kind: 'reinstate' });
    }
    return readMember(work.db, id);
  });

export const grantProThrough = (
  context: Context,
  action: Action & { until: string },
): Promise<Member> =>
  transact(context, async (work) => {
    const endsAt = DateTime.fromISO(action.until, { zone: TIME_ZONE }).endOf('day').toJSDate();
    if (endsAt < work.now) refuse('DATE_IN_PAST');
    await grantPro(work, await lockSubject(work, action), endsAt);
    await record(work, { ...action, kind: 'grant_pro' });
    return readMember(work.db, action.subjectId);
  });

export const closeReport = (
  context: Context,
  staffId: string,
  id: string,
  note: string,
): Promise<void> =>
  transact(context, async (work) => {
    if (!(await findReport(work.db, id))) refuse('NOT_FOUND');
    const closed = await markClosed(work.db, id, { outcome: note, closedAt: work.now });
    if (closed) await record(work, { ...closed, staffId, note, kind: 'close_report' });
  });

/** Masks contact details in staff notes about a user whose account is being deleted. */
export async function anonymizeStaffNotes({ db }: Work, subjectId: string): Promise<void> {
  for (const { id, note } of await findNotesAbout(db, subjectId)) {
    await updateNote(db, id, maskContacts(note));
  }
}

/** For the command on the server. False when the contact has no account. */
export const setStaff = (
  database: Database,
  contact: string,
  isStaff: boolean,
  now: Date,
): Promise<boolean> =>
  database.transaction().execute(async (db) => {
    const user = await findUserByContact(db, readContact(contact));
    if (!user) return false;
    await updateUser(db, user.id, { isStaff });
    await insertAction(db, {
      kind: isStaff ? 'add_staff' : 'remove_staff',
      subjectId: user.id,
      createdAt: now,
    });
    return true;
  });
