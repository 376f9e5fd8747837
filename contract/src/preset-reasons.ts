import type { Language } from './language';

/** Reasons that the app offers in one tap. They are stored as text, like a typed reason. */
export const PRESET_REASONS = {
  sick: { en: 'I’m sick', es: 'Me enfermé' },
  carTrouble: { en: 'Car trouble', es: 'Falló el carro' },
  scheduleChanged: { en: 'My schedule changed', es: 'Cambió mi horario' },
  foundRide: { en: 'I found another ride', es: 'Conseguí otro raite' },
  carFull: { en: 'My car is full', es: 'Mi carro ya va lleno' },
  tooFar: { en: 'It’s too far out of my way', es: 'Me queda muy lejos' },
  noShow: { en: 'Didn’t show up', es: 'No llegó' },
  seatNeeded: { en: 'I need the seat', es: 'Necesito el lugar' },
} satisfies Record<string, Record<Language, string>>;

export type PresetReason = keyof typeof PRESET_REASONS;

/** Returns `reason` in `language` if it is a preset, and unchanged otherwise. */
export function translateReason(reason: string, language: Language): string {
  const preset = Object.values(PRESET_REASONS).find(({ en, es }) => reason === en || reason === es);
  return preset?.[language] ?? reason;
}
