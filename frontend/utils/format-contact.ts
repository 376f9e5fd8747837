const ZERO_WIDTH_SPACE = '\u200B';

/**
 * Formats a stored US number as (209) 555-0142. An e-mail address gets line break opportunities
 * before its punctuation, so that a long one does not wrap at an arbitrary letter.
 */
export const formatContact = (contact: string): string =>
  contact.includes('@')
    ? contact.replace(/[@._]/g, `${ZERO_WIDTH_SPACE}$&`)
    : contact.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
