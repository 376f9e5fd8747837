import type { ErrorCode, FieldProblem } from '@tuleruta/contract/errors';

/** In any paragraph, `{support}` becomes a link to the support address. */
interface Article {
  title: string;
  lead: string;
  sections: [heading: string, ...paragraphs: string[]][];
}

type DeletionProblem = Extract<
  ErrorCode | FieldProblem,
  | 'INVALID_INPUT'
  | 'FOREIGN_PHONE'
  | 'SMS_UNAVAILABLE'
  | 'WRONG_CODE'
  | 'EXPIRED_CODE'
  | 'TOO_MANY_CODES'
  | 'TOO_MANY_TRIES'
  | 'RATE_LIMITED'
  | 'DELIVERY_FAILED'
  | 'UNAVAILABLE'
>;

export interface PageText {
  languageName: string;
  openApp: string;
  terms: Article;
  privacy: Article;
  support: Article;
  'delete-account': Article;
  deletion: {
    contactLabel: string;
    sendCode: string;
    codeLabel: (sentTo: string) => string;
    confirm: string;
    startOver: string;
    deleted: string;
    noAccount: string;
    problems: Record<DeletionProblem, string>;
  };
}
