import type { NewReport } from '@tuleruta/contract/schemas/safety';
import type { Evidence } from '@tuleruta/contract/schemas/staff';
import type { Context } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/connection';
import { enqueue, type Job } from '../../infrastructure/job-queue';
import { refuse, refuseField } from '../../infrastructure/refusal';
import { transact, type UnitOfWork } from '../../infrastructure/transaction';
import { maskContacts } from '../chat/contact-masking';
import { findPhotoAsDataUrl, findUser, lockCaller } from '../users/repository';
import * as reports from './report-repository';

// The e-mail contains no personal data, which stays in the database where it can expire.
export const mailReport: Job<{ id: string }> = {
  name: 'mail_report',
  async run({ db, mail, settings }, { id }) {
    const report = await reports.findReport(db, id);
    if (!report) return;
    await mail.send({
      to: settings.SUPPORT_EMAIL,
      subject: `New TuleRuta report: ${report.reason.replace('_', ' ')}`,
      text: `Report ${id} is waiting in the queue at ${settings.PUBLIC_URL}/staff`,
    });
  },
};

async function gatherEvidence(
  db: Database,
  parties: reports.Parties,
  { routeId, messageId }: NewReport,
): Promise<Evidence> {
  const subject = (await findUser(db, parties.subjectId)) ?? refuse('NOT_FOUND');
  return {
    displayName: subject.displayName,
    photoUrl: await findPhotoAsDataUrl(db, subject.photoId),
    route: routeId
      ? ((await reports.copyRoute(db, routeId, parties)) ?? refuse('NOT_FOUND'))
      : undefined,
    messages: messageId
      ? ((await reports.copyMessages(db, messageId, parties)) ?? refuse('NOT_FOUND'))
      : undefined,
    requestNote: routeId || messageId ? undefined : await reports.copyRequestNote(db, parties),
  };
}

export function fileReport(
  context: Context,
  reporterId: string,
  report: NewReport & { clientId?: string },
): Promise<{ id: string }> {
  const { userId: subjectId, reason, details, clientId } = report;
  if (subjectId === reporterId) refuseField('userId', 'INVALID');
  return transact(context, async ({ db, now }) => {
    await lockCaller(db, reporterId);
    const existing = clientId && (await reports.findReportByClientId(db, reporterId, clientId));
    if (existing) return existing;
    const parties = { reporterId, subjectId };
    const filed = await reports.insertReport(db, {
      ...parties,
      clientId,
      reason,
      details: details ?? '',
      evidence: await gatherEvidence(db, parties, report),
      createdAt: now,
    });
    await enqueue(db, mailReport, [filed]);
    return filed;
  });
}

/** Masks contact details in the reports by or about `userId`. The evidence stays as it was copied. */
export async function anonymizeReports({ db }: UnitOfWork, userId: string): Promise<void> {
  for (const { id, details, outcome } of await reports.findReportTexts(db, userId)) {
    const maskedText = { details: maskContacts(details), outcome: maskContacts(outcome) };
    await reports.updateReportText(db, { id, ...maskedText });
  }
}
