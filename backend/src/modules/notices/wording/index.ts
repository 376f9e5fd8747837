// Renders the text of a notice, which the notice list, the push and the e-mail share.

import type { Language } from '@tuleruta/contract/language';
import { translateReason } from '@tuleruta/contract/preset-reasons';
import type { NoticeKind } from '@tuleruta/contract/schemas/notices';
import type { NoticeRow } from '../repository';
import type { NoticeDetails } from '../rules';
import type { UnreadThread } from '../unread-repository';
import { formatList } from './dates';
import { en } from './en';
import { es } from './es';
import type { MessageCatalog, TemplateParams, NoticeText } from './catalog';
import { describeChanges } from './route-changes';

export const MESSAGE_CATALOGS: Record<Language, MessageCatalog> = { en, es };

// "a.m." and "Main St." already end in a period.
const toSentence = (text: string): string => (/[.”]$/.test(text) ? text : `${text}.`);

const applyTemplate = <Kind extends NoticeKind>(
  catalog: MessageCatalog,
  kind: Kind,
  params: TemplateParams,
  details: NoticeDetails[Kind],
): NoticeText => catalog.notices[kind](params, details);

type NoticeContent = Pick<
  NoticeRow,
  'kind' | 'role' | 'details' | 'actorName' | 'originLabel' | 'destLabel'
>;

export function formatNotice(row: NoticeContent, language: Language): NoticeText {
  const catalog = MESSAGE_CATALOGS[language];
  const details = row.details as NoticeDetails[NoticeKind];
  const params = {
    name: row.actorName || catalog.fallbackName[row.role],
    role: row.role,
    from: row.originLabel ?? '',
    to: row.destLabel ?? '',
  };
  const { title, body } = applyTemplate(catalog, row.kind, params, details);
  const changes = 'after' in details ? describeChanges(details, catalog, language) : [];
  const reason =
    'reason' in details && details.reason
      ? [`${catalog.reason}: “${translateReason(details.reason, language)}”`]
      : [];
  return { title, body: [...changes, body, ...reason].map(toSentence).join(' ') };
}

/** Includes the senders' names, but never the message text. */
export function formatUnreadSummary(threads: UnreadThread[], language: Language): NoticeText {
  const catalog = MESSAGE_CATALOGS[language];
  const count = threads.reduce((sum, { unread }) => sum + unread, 0);
  const names = threads.map(
    ({ senderName, role }) => senderName ?? catalog.fallbackName[role].toLowerCase(),
  );
  const { title, body } = catalog.unread(count, formatList([...new Set(names)].sort(), language));
  return { title, body: toSentence(body) };
}
