import { formatPrice, formatTime } from '@tuleruta/contract/format';
import type { Language } from '@tuleruta/contract/language';
import { returnsNextDay } from '@tuleruta/contract/calendar';
import type { Ride } from '@tuleruta/contract/schemas/rides';

const EN = {
  rider: (place: string) => `Ride to ${place}`,
  driver: (place: string) => `Drive to ${place}`,
  cash: (price: string, name: string) => `${price} in cash to ${name}`,
  back: (time: string) => `Return: ${time}`,
  backNextDay: (time: string) => `Return: ${time} the next day`,
  stale: 'Calendars can take a day to show changes. TuleRuta always has the latest.',
};

const WORDING: Record<Language, typeof EN> = {
  en: EN,
  es: {
    rider: (place) => `Raite a ${place}`,
    driver: (place) => `Das raite a ${place}`,
    cash: (price, name) => `${price} en efectivo a ${name}`,
    back: (time) => `Regreso: ${time}`,
    backNextDay: (time) => `Regreso: ${time} del día siguiente`,
    stale: 'El calendario puede tardar un día en mostrar cambios. TuleRuta siempre está al día.',
  },
};

export function describeRide(
  ride: Ride,
  language: Language,
): { summary: string; description: string } {
  const wording = WORDING[language];
  const lines = [`${ride.originLabel} → ${ride.destLabel}`];
  if (ride.returnTime) {
    const back = returnsNextDay(ride.departTime, ride.returnTime)
      ? wording.backNextDay
      : wording.back;
    lines.push(back(formatTime(ride.returnTime, language)));
  }
  if (ride.role === 'rider' && ride.pricePerSeat > 0)
    lines.push(wording.cash(formatPrice(ride.pricePerSeat, language), ride.driver.displayName));
  return {
    summary: wording[ride.role](ride.destLabel),
    description: [...lines, wording.stale].join('\n'),
  };
}
