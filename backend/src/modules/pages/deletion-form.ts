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

const renderAlert = (problem?: string): string =>
  problem ? `<p role="alert">${escape(problem)}</p>` : '';

export function renderContactForm(language: Language, contact = '', problem?: string): string {
  const text = TEXT[language].deletion;
  return `<form method="post" action="?lang=${language}">
    <label for="contact">${text.contactLabel}</label>
    <input id="contact" name="contact" value="${escape(contact)}" required
      autocomplete="username" autocapitalize="none" inputmode="email">
    ${renderAlert(problem)}<button>${text.sendCode}</button>
  </form>`;
}

function renderCodeForm(language: Language, contact: string, problem?: string): string {
  const text = TEXT[language].deletion;
  return `<form method="post" action="?lang=${language}">
    <input type="hidden" name="contact" value="${escape(contact)}">
    <label for="code">${escape(text.codeLabel(contact))}</label>
    <input id="code" name="code" required autocomplete="one-time-code" inputmode="numeric">
    ${renderAlert(problem)}<button class="danger">${text.confirm}</button>
    <a href="?lang=${language}">${text.startOver}</a>
  </form>`;
}

async function processSubmission(
  context: Context,
  language: Language,
  submission: Submission,
): Promise<string> {
  await enforceRateLimit(context, { ip: submission.ip }, 'deletion page', RATE);
  const contact = auth.contact.safeParse(submission.contact).data ?? refuse('INVALID_INPUT');
  const requester = { contact, ip: submission.ip };
  if (submission.code === undefined) {
    return renderCodeForm(language, (await sendDeletionCode(context, requester, language)).sentTo);
  }
  const code = auth.code.safeParse(submission.code).data ?? refuse('WRONG_CODE');
  const outcome = (await deleteAccountByCode(context, requester, code)) ? 'deleted' : 'noAccount';
  return `<p role="status">${escape(TEXT[language].deletion[outcome])}</p>`;
}

/** Returns the next form, or on failure the same form with its input and an error message. */
export function handleSubmission(
  context: Context,
  language: Language,
  submission: Submission,
): Promise<string> {
  return processSubmission(context, language, submission).catch((error: unknown) => {
    const { code, fields } = toErrorBody(error, context.log);
    const problems: Partial<Record<string, string>> = TEXT[language].deletion.problems;
    const problem = problems[fields?.contact ?? code] ?? problems[code] ?? problems.UNAVAILABLE;
    return (submission.code === undefined ? renderContactForm : renderCodeForm)(
      language,
      submission.contact,
      problem,
    );
  });
}
