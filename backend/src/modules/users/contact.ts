// Normalizes a typed phone number or e-mail address to its one stored form.

import type { FieldProblem } from '@tuleruta/contract/errors';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import * as z from 'zod';
import { refuseField } from '../../infrastructure/refusal';

export interface Contact {
  channel: 'email' | 'sms';
  /** A lower-case address, or a number in E.164. */
  value: string;
}

const US_AND_TERRITORIES = new Set(['US', 'PR', 'GU', 'VI', 'AS', 'MP']);
const emailAddress = z.email();

const refuseContact = (problem: FieldProblem): never => refuseField('contact', problem);

function readEmail(text: string): Contact {
  // Keyboards add spaces after dots, and addresses get pasted with their wrapping.
  const value = text
    .toLowerCase()
    .replace(/^.*<(.*)>$/, '$1')
    .replace(/^mailto:|[.,;]$/g, '')
    .replace(/\s*([@.])\s*/g, '$1');
  return emailAddress.safeParse(value).success
    ? { channel: 'email', value }
    : refuseContact('NOT_AN_EMAIL');
}

function readPhone(text: string): Contact {
  const digitsAndSigns = text.replace(/^tel:/i, '').replace(/^\(\s*\+/, '+(');
  if (/\p{L}/u.test(digitsAndSigns)) return refuseContact('NOT_A_CONTACT');
  const phone = parsePhoneNumberFromString(digitsAndSigns.replace(/^00/, '+'), 'US');
  if (!phone) return refuseContact('NOT_A_PHONE');
  const isForeign =
    phone.countryCallingCode !== '1' || !US_AND_TERRITORIES.has(phone.country ?? 'US');
  if (isForeign) return refuseContact('FOREIGN_PHONE');
  return phone.isValid() ? { channel: 'sms', value: phone.number } : refuseContact('NOT_A_PHONE');
}

export function readContact(typed: string): Contact {
  // Address books wrap what they copy in invisible direction marks.
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  return text.includes('@') ? readEmail(text) : readPhone(text);
}

export const formatContact = ({ channel, value }: Contact): string =>
  (channel === 'sms' && parsePhoneNumberFromString(value)?.formatNational()) || value;

/** E-mail first, since it is cheaper to send than SMS. */
export function listContacts(user: { email: string | null; phone: string | null }): Contact[] {
  const contacts: Contact[] = [];
  if (user.email) contacts.push({ channel: 'email', value: user.email });
  if (user.phone) contacts.push({ channel: 'sms', value: user.phone });
  return contacts;
}
