// Deleting an account from a browser: one form for the contact, then one for the code.

import type { Language } from '@tuleruta/contract/language';
import * as auth from '@tuleruta/contract/schemas/auth';
import escape from 'escape-html';
import type { Context } from '../../infrastructure/context';
import { enforceRateLimit } from '../../infrastructure/rate-limiter';
import { toErrorBody } from '../../infrastructure/http/errors';
import { refuse } from '../../infrastructure/refusal';
import { deleteAccountByCode, sendDeletionCode } from '../account/service';
import { TEXT } from './layout';

interface Submission {
  contact: string;
  code?: string;
  ip: string;
}

const RATE = { calls: 30, minutes: 60 };

const alert = (problem?: string): string =>
  problem ? `<p role="alert">${escape(problem)}</p>` : '';

export function contactForm(language: Language, contact = '', problem?: string): string {
  const text = TEXT[language].deletion;
  return `<form method="post" action="?lang=${language}">
    <label for="contact">${text.contactLabel}</label>
    <input id="contact" name="contact" value="${escape(contact)}" required
      autocomplete="username" autocapitalize="none" inputmode="email">
    ${alert(problem)}<button>${text.sendCode}</button>
  </form>`;
}

function codeForm(language: Language, contact: string, problem?: string): string {
  const text = TEXT[language].deletion;
  return `<form method="post" action="?lang=${language}">
    <input type="hidden" name="contact" value="${escape(contact)}">
    <label for="code">${escape(text.codeLabel(contact))}</label>
    <input id="code" name="code" required autocomplete="one-time-code" inputmode="numeric">
    ${alert(problem)}<button class="danger">${text.confirm}</button>
    <a href="?lang=${language}">${text.startOver}</a>
  </form>`;
}

async function nextStep(context: Context, language: Language, typed: Submission): Promise<string> {
  await enforceRateLimit(context, { ip: typed.ip }, 'deletion page', RATE);
  const contact = auth.contact.safeParse(typed.contact).data ?? refuse('INVALID_INPUT');
  const visitor = { contact, ip: typed.ip };
  if (typed.code === undefined) {
    return codeForm(language, (await sendDeletionCode(context, visitor, language)).sentTo);
  }
  const code = auth.code.safeParse(typed.code).data ?? refuse('WRONG_CODE');
  const outcome = (await deleteAccountByCode(context, visitor, code)) ? 'deleted' : 'noAccount';
  return `<p role="status">${escape(TEXT[language].deletion[outcome])}</p>`;
}

/** Gives the next form, or the same one again with what was typed and what is wrong. */
export function answerSubmission(
  context: Context,
  language: Language,
  typed: Submission,
): Promise<string> {
  return nextStep(context, language, typed).catch((error: unknown) => {
    const { code, fields } = toErrorBody(error, context.log);
    const problems: Partial<Record<string, string>> = TEXT[language].deletion.problems;
    const problem = problems[fields?.contact ?? code] ?? problems[code] ?? problems.UNAVAILABLE;
    return (typed.code === undefined ? contactForm : codeForm)(language, typed.contact, problem);
  });
}
