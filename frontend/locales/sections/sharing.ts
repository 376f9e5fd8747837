import { defineStrings } from '../define-strings';

export const sharing = defineStrings({
  en: { copied: 'Copied. Paste it in a message.', failed: 'We couldn’t share that. Try again.' },
  es: {
    copied: 'Copiado. Pégalo en un mensaje.',
    failed: 'No se pudo compartir. Intenta de nuevo.',
  },
});
