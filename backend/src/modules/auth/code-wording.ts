import type { Language } from '@tuleruta/contract/language';
import { CODE_MINUTES } from './code-rules';

export type CodeUse = 'signIn' | 'changeContact' | 'deleteAccount';

const WORDING: Record<Language, Record<CodeUse | 'warning', string>> = {
  en: {
    signIn: 'is your TuleRuta code',
    changeContact: 'is your code to change your TuleRuta phone or e-mail',
    deleteAccount: 'is your code to delete your TuleRuta account',
    warning: `It works for ${CODE_MINUTES} minutes. Don't share it with anyone.`,
  },
  es: {
    signIn: 'es tu código de TuleRuta',
    changeContact: 'es tu código para cambiar tu celular o correo en TuleRuta',
    deleteAccount: 'es tu código para eliminar tu cuenta de TuleRuta',
    warning: `Sirve por ${CODE_MINUTES} minutos. No lo compartas con nadie.`,
  },
};

/** The code comes first, so that it shows in a notification preview. */
export function formatCodeMessage(
  code: string,
  use: CodeUse,
  language: Language,
): { subject: string; text: string } {
  const subject = `${code} ${WORDING[language][use]}`;
  return { subject, text: `${subject}. ${WORDING[language].warning}` };
}
