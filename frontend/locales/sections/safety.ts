import { defineStrings } from '../define-strings';

export const safety = defineStrings({
  en: {
    open: 'Block or report',
    emergency: 'In danger? Call 911',
    block: {
      action: 'Block {{name}}',
      summary: 'Stops all contact between you',
      title: 'Block {{name}}?',
      effects:
        'Any seat or request between you ends. You won’t see each other’s routes, and neither can send messages. We don’t tell them why. You can undo this in Settings.',
      confirm: 'Block',
      alreadyBlocked: 'You blocked {{name}}. You can undo this in Settings.',
      done: '{{name}} is blocked',
    },
    report: {
      person: 'Report {{name}}',
      route: 'Report this route or its driver',
      message: 'Report this message',
      summary: 'Our staff will look at it',
      title: 'What happened?',
      privacy: 'Staff get a copy of what you report. {{name}} isn’t told who sent it.',
      reasons: {
        harassment: 'Harassment or threats',
        unsafe_driving: 'Unsafe driving',
        no_show: 'Didn’t show up',
        scam: 'Scam or overcharging',
        offensive: 'Offensive name, photo or text',
        other: 'Something else',
      },
      reasonRequired: 'Choose what happened.',
      details: 'Details (optional)',
      send: 'Send report',
      latestMessage:
        'Includes their latest message. To report a different one, tap it in the chat.',
      sentTitle: 'Report sent',
      thanks: 'Thank you. Our staff will look at it.',
      sent: 'Thank you. Our staff will look at it. Do you also want to block {{name}}?',
      skipBlock: 'Not now',
    },
    blocks: {
      title: 'Blocked people',
      since: 'Blocked on {{date}}',
      unblock: 'Unblock',
      unblockPerson: 'Unblock {{name}}',
      unblocked: 'Unblocked',
      empty: {
        title: 'You haven’t blocked anyone',
        body: 'To block someone, tap the shield on their route, request or chat.',
      },
    },
  },
  es: {
    open: 'Bloquear o reportar',
    emergency: '¿En peligro? Llama al 911',
    block: {
      action: 'Bloquear a {{name}}',
      summary: 'Corta todo contacto entre ustedes',
      title: '¿Bloquear a {{name}}?',
      effects:
        'Termina cualquier lugar o solicitud entre ustedes. No verás sus rutas, no verá las tuyas y no podrán escribirse. No le diremos por qué. Puedes deshacerlo en Configuración.',
      confirm: 'Bloquear',
      alreadyBlocked: 'Ya bloqueaste a {{name}}. Puedes deshacerlo en Configuración.',
      done: 'Bloqueaste a {{name}}',
    },
    report: {
      person: 'Reportar a {{name}}',
      route: 'Reportar esta ruta o a quien maneja',
      message: 'Reportar este mensaje',
      summary: 'Nuestro equipo lo revisará',
      title: '¿Qué pasó?',
      privacy:
        'El equipo recibe una copia de lo que reportes. No le decimos a {{name}} quién lo envió.',
      reasons: {
        harassment: 'Acoso o amenazas',
        unsafe_driving: 'Maneja de forma peligrosa',
        no_show: 'No llegó',
        scam: 'Estafa o cobro de más',
        offensive: 'Nombre, foto o texto ofensivo',
        other: 'Otra cosa',
      },
      reasonRequired: 'Elige qué pasó.',
      details: 'Detalles (opcional)',
      send: 'Enviar reporte',
      latestMessage: 'Incluye su último mensaje. Para reportar otro, tócalo en la conversación.',
      sentTitle: 'Reporte enviado',
      thanks: 'Gracias. Nuestro equipo lo revisará.',
      sent: 'Gracias. Nuestro equipo lo revisará. ¿También quieres bloquear a {{name}}?',
      skipBlock: 'Ahora no',
    },
    blocks: {
      title: 'Personas bloqueadas',
      since: 'Desde el {{date}}',
      unblock: 'Desbloquear',
      unblockPerson: 'Desbloquear a {{name}}',
      unblocked: 'Quitaste el bloqueo',
      empty: {
        title: 'No has bloqueado a nadie',
        body: 'Para bloquear a alguien, toca el escudo en su ruta, solicitud o conversación.',
      },
    },
  },
});
