/** People copy codes as "012 345" or "012-345". Leading zeros count, so it stays a string. */
export const normalizeCode = (typed: string): string =>
  typed.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}]/gu, '');
