// Staff actions. Each is written to the audit log in the transaction that performs it.

import type { ParsedInput } from '@tuleruta/contract/api';
import type { Page } from '@tuleruta/contract/schemas/fields';
import type { Member } from '@tuleruta/contract/schemas/staff';
import type { Context } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/connection';
import { toSinglePage } from '../../infrastructure/database/paging';
import { refuse } from '../../infrastructure/refusal';
import { transact, transactExclusively, type UnitOfWork } from '../../infrastructure/transaction';
import { endSessions } from '../auth/session-service';
import { maskContacts } from '../chat/contact-masking';
import { refreshChatPartners } from '../chat/service';
import { toStocktonDateTime } from '../rides/ride-rules';
import { withdrawUser } from '../routes/service';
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

const CONTACT_PATTERN = /@|^\P{L}{10,}$/u;

async function recordAction(work: UnitOfWork, action: Omit<NewAction, 'createdAt'>): Promise<void> {
  await insertAction(work.db, { ...action, createdAt: work.now });
  work.invalidate([action.staffId ?? null], 'staff');
}

const lockSubject = async ({ db }: UnitOfWork, { subjectId }: Action): Promise<UserRow> =>
  (await lockUsers(db, [subjectId]))[0] ?? refuse('NOT_FOUND');

export const readMember = async (db: Database, id: string): Promise<Member> =>
  (await listMembers(db, { id })).items[0] ?? refuse('NOT_FOUND');

export async function findMembers(
  db: Database,
  { q, ...page }: ParsedInput<'POST /api/staff/people/search'>['body'],
): Promise<Page<Member>> {
  if (!CONTACT_PATTERN.test(q)) return listMembers(db, { ...page, name: q });
  const user = await findUserByContact(db, readContact(q));
  return user ? listMembers(db, { ...page, id: user.id }) : toSinglePage([]);
}

export const suspendUser = (context: Context, action: Action): Promise<Member> =>
  transactExclusively(context, async (work) => {
    const { id, isStaff, suspendedAt } = await lockSubject(work, action);
    // Prevents staff from locking out each other or themselves.
    if (isStaff) refuse('FORBIDDEN');
    if (!suspendedAt) {
      await updateUser(work.db, id, { suspendedAt: work.now });
      await withdrawUser(work, id, 'pause');
      await endSessions(work, id);
      await refreshChatPartners(work, id);
      await recordAction(work, { ...action, kind: 'suspend' });
    }
    return readMember(work.db, id);
  });

export const reinstateUser = (context: Context, action: Action): Promise<Member> =>
  transact(context, async (work) => {
    const { id, suspendedAt } = await lockSubject(work, action);
    if (suspendedAt) {
      await updateUser(work.db, id, { suspendedAt: null });
      await refreshChatPartners(work, id);
      await recordAction(work, { ...action, kind: 'reinstate' });
    }
    return readMember(work.db, id);
  });

export const grantProThrough = (
  context: Context,
  action: Action & { until: string },
): Promise<Member> =>
  transact(context, async (work) => {
    const endsAt = toStocktonDateTime(action.until).endOf('day').toJSDate();
    if (endsAt < work.now) refuse('DATE_IN_PAST');
    await grantPro(work, await lockSubject(work, action), endsAt);
    await recordAction(work, { ...action, kind: 'grant_pro' });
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
    if (closed) await recordAction(work, { ...closed, staffId, note, kind: 'close_report' });
  });

/** Masks contact details in staff notes about a user whose account is being deleted. */
export async function anonymizeStaffNotes({ db }: UnitOfWork, subjectId: string): Promise<void> {
  for (const { id, note } of await findNotesAbout(db, subjectId)) {
    await updateNote(db, id, maskContacts(note));
  }
}

/** Used by `npm run staff`. Returns false if `contact` has no account. */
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
