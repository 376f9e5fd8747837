export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Plain `es` would print prices as "3,50 US$". */
export const LOCALES: Record<Language, string> = { en: 'en-US', es: 'es-US' };
