// Puts notices into words, so that the bell, the push and the e-mail say the same.

import type { Language } from '@tuleruta/contract/language';
import type { NoticeKind } from '@tuleruta/contract/schemas/notices';
import type { NoticeRow } from '../repository';
import type { NoticeDetails } from '../rules';
import type { UnreadThread } from '../unread-repository';
import { formatList } from './dates';
import { en } from './en';
import { es } from './es';
import type { Phrasebook, Scene, Words } from './phrasebook';
import { describeChanges } from './route-changes';

export const PHRASEBOOKS: Record<Language, Phrasebook> = { en, es };

// "a.m." and "Main St." bring their own full stop.
const asSentence = (text: string): string => (/[.”]$/.test(text) ? text : `${text}.`);

const phrase = <Kind extends NoticeKind>(
  book: Phrasebook,
  kind: Kind,
  scene: Scene,
  details: NoticeDetails[Kind],
): Words => book.notices[kind](scene, details);

type Wordable = Pick<
  NoticeRow,
  'kind' | 'role' | 'details' | 'actorName' | 'originLabel' | 'destLabel'
>;

export function wordNotice(row: Wordable, language: Language): Words {
  const book = PHRASEBOOKS[language];
  const details = row.details as NoticeDetails[NoticeKind];
  const scene = {
    name: row.actorName || book.nameless[row.role],
    role: row.role,
    from: row.originLabel ?? '',
    to: row.destLabel ?? '',
  };
  const { title, body } = phrase(book, row.kind, scene, details);
  const changes = 'after' in details ? describeChanges(details, book, language) : [];
  const reason =
    'reason' in details && details.reason ? [`${book.reason}: “${details.reason}”`] : [];
  return { title, body: [...changes, body, ...reason].map(asSentence).join(' ') };
}

/** Names the senders, and never quotes them. */
export function wordUnread(threads: UnreadThread[], language: Language): Words {
  const book = PHRASEBOOKS[language];
  const count = threads.reduce((sum, { unread }) => sum + unread, 0);
  const names = threads.map(
    ({ senderName, role }) => senderName ?? book.nameless[role].toLowerCase(),
  );
  const { title, body } = book.unread(count, formatList([...new Set(names)].sort(), language));
  return { title, body: asSentence(body) };
}
