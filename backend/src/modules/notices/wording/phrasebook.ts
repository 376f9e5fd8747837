// What each language has to say. A kind of notice without its words fails to compile.

import type { NoticeKind, NoticeTarget } from '@tuleruta/contract/schemas/notices';
import type { NoticeDetails } from '../rules';

export interface Words {
  title: string;
  body: string;
}

export interface Scene {
  /** Who caused the notice. */
  name: string;
  /** The reader's. */
  role: NoticeTarget['role'];
  from: string;
  to: string;
}

export type ShownField =
  'originLabel' | 'destLabel' | 'days' | 'departTime' | 'returnTime' | 'pricePerSeat';

export interface Phrasebook {
  notices: { [Kind in NoticeKind]: (scene: Scene, details: NoticeDetails[Kind]) => Words };
  /** Stands for someone whose account is gone, by the reader's role. */
  nameless: Record<Scene['role'], string>;
  reason: string;
  fields: Record<ShownField, string>;
  change(before: string, after: string): string;
  oneWay: string;
  movedOnMap: string;
  unread(count: number, names: string): Words;
  mail: { open: string; why: string };
}
