import type { Language } from '@tuleruta/contract/language';
import type { Notice, NoticeTarget, PushPayload } from '@tuleruta/contract/schemas/notices';
import type { NoticeRow } from './repository';
import type { UnreadThread } from './unread-repository';
import { formatNotice, formatUnreadSummary } from './wording';

function toTarget({ role, routeId, requestId, details }: NoticeRow): Omit<NoticeTarget, 'kind'> {
  const dated = details as { rideDate?: string; date?: string; dates?: string[] };
  const date = dated.rideDate ?? dated.date ?? dated.dates?.[0];
  return {
    role,
    ...(routeId && { routeId }),
    ...(requestId && { requestId }),
    ...(date && { date }),
  };
}

export const toNotice = (row: NoticeRow, language: Language): Notice => ({
  id: row.id,
  kind: row.kind,
  ...toTarget(row),
  ...formatNotice(row, language),
  seen: row.seenAt !== null,
  createdAt: row.createdAt.toISOString(),
});

export const toNoticePush = (row: NoticeRow, language: Language): PushPayload => ({
  ...formatNotice(row, language),
  data: { ...toTarget(row), kind: row.kind, noticeId: row.id },
});

export const toMessagePush = (thread: UnreadThread, language: Language): PushPayload => ({
  ...formatUnreadSummary([thread], language),
  data: { kind: 'message', role: thread.role, conversationId: thread.conversationId },
});
