// The templates of one language. A notice kind without a template fails the type check.

import type { NoticeKind, NoticeTarget } from '@tuleruta/contract/schemas/notices';
import type { NoticeDetails } from '../rules';

export interface NoticeText {
  title: string;
  body: string;
}

export interface TemplateParams {
  /** The actor's display name. */
  name: string;
  /** The recipient's role. */
  role: NoticeTarget['role'];
  from: string;
  to: string;
}

export type ShownField =
  'originLabel' | 'destLabel' | 'days' | 'departTime' | 'returnTime' | 'pricePerSeat';

export interface MessageCatalog {
  notices: {
    [Kind in NoticeKind]: (params: TemplateParams, details: NoticeDetails[Kind]) => NoticeText;
  };
  /** Replaces the name of a deleted actor, keyed by the recipient's role. */
  fallbackName: Record<TemplateParams['role'], string>;
  reason: string;
  fields: Record<ShownField, string>;
  change(before: string, after: string): string;
  oneWay: string;
  movedOnMap: string;
  unread(count: number, names: string): NoticeText;
  mail: { open: string; footer: string };
}
