import { defineStrings } from '../define-strings';

export const rides = defineStrings({
  en: {
    yesterday: 'Yesterday',
    today: 'Today',
    tomorrow: 'Tomorrow',
    next: { rider: 'Your next ride', driver: 'Your next drive', return: 'Your ride back' },
    toDestination: 'To {{destination}}',
    cash: { rider: 'Bring {{price}} in cash', driver: 'Riders bring {{price}} in cash' },
    noCharge: 'No charge',
    yourDriver: 'Your driver',
    returnTime: 'Return {{time}}',
    returnTimeNextDay: 'Return {{time}}, next day',
    plate: 'plate {{plate}}',
    message: 'Message {{name}}',
    riderSkipped: '{{name}} can’t go',
    cancellation: {
      single: '{{name}} can’t drive on {{date}}. You’ll need another way to {{destination}}.',
      several:
        '{{name}} can’t drive on these dates: {{dates}}. You’ll need another way to {{destination}}.',
      acknowledge: 'Got it',
    },
    completion: {
      markToday: 'Mark today completed',
      markYesterday: 'Mark yesterday completed',
      title: 'Who rode?',
      alreadyCompleted: 'Already completed',
      skipped: 'Said they couldn’t go',
      confirm_zero: 'Check who rode',
      confirm_one: 'Confirm {{count}} rider',
      confirm_other: 'Confirm {{count}} riders',
      success: 'Ride completed: +{{points}} points',
    },
  },
  es: {
    yesterday: 'Ayer',
    today: 'Hoy',
    tomorrow: 'Mañana',
    next: { rider: 'Tu próximo raite', driver: 'Te toca manejar', return: 'Tu regreso' },
    toDestination: 'A {{destination}}',
    cash: { rider: 'Lleva {{price}} en efectivo', driver: 'Te dan {{price}} en efectivo' },
    noCharge: 'Sin costo',
    yourDriver: 'Pasa por ti',
    returnTime: 'Regreso {{time}}',
    returnTimeNextDay: 'Regreso {{time}}, al día siguiente',
    plate: 'placas {{plate}}',
    message: 'Escribir a {{name}}',
    riderSkipped: '{{name}} no puede ir',
    cancellation: {
      single:
        '{{name}} no puede manejar el {{date}}. Necesitas otra forma de llegar a {{destination}}.',
      several:
        '{{name}} no puede manejar estos días: {{dates}}. Necesitas otra forma de llegar a {{destination}}.',
      acknowledge: 'Entendido',
    },
    completion: {
      markToday: 'Completar el viaje de hoy',
      markYesterday: 'Completar el viaje de ayer',
      title: '¿Quién viajó?',
      alreadyCompleted: 'Ya completado',
      skipped: 'Avisó que no podía ir',
      confirm_zero: 'Marca quién viajó',
      confirm_one: 'Confirmar {{count}} persona',
      confirm_other: 'Confirmar {{count}} personas',
      success: 'Viaje completado: +{{points}} puntos',
    },
  },
});
