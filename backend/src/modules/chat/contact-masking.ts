// Removes contact details from the messages of a deleted account.

const MASK = '•••';
const EMAIL_ADDRESS = /[\p{L}\p{N}._%+'-]+ ?[@＠] ?(?:[\p{L}\p{N}-]+\.)+\p{L}{2,}/gu;
// Any seven digits or more: a phone number parser would miss local and mistyped numbers.
const DIGIT_SEQUENCE = /\+?\(?\p{Nd}(?:[\s()./\p{Pd}]{0,3}\p{Nd}){6,}/gu;
const DATE = /^(?:\d{4}-\d{2}-\d{2}|\d{1,2}[/-]\d{1,2}[/-]\d{4})$/;

export const maskContacts = (text: string): string =>
  text
    .replace(EMAIL_ADDRESS, MASK)
    .replace(DIGIT_SEQUENCE, (digits) => (DATE.test(digits) ? digits : MASK));
