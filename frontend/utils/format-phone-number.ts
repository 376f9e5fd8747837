/** Formats a stored US number, such as +12095550142, as (209) 555-0142. */
export const formatPhoneNumber = (phone: string): string =>
  phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
