import { defineStrings } from '../define-strings';

export const notices = defineStrings({
  en: {
    title: 'Notifications',
    unseen: 'New',
    dismiss: 'Dismiss',
    empty: {
      title: 'Nothing new',
      body: 'Answers to requests and changes to your rides show up here.',
    },
    settings: 'Notification settings',
    pushDenied: {
      message: 'Turn on notifications to hear right away if a ride changes.',
      action: 'Turn on',
      browserHelp: 'Allow notifications for this site in your browser’s settings.',
    },
  },
  es: {
    title: 'Notificaciones',
    unseen: 'Nueva',
    dismiss: 'Ocultar',
    empty: {
      title: 'Nada nuevo',
      body: 'Aquí verás las respuestas a tus solicitudes y los cambios en tus viajes.',
    },
    settings: 'Configurar notificaciones',
    pushDenied: {
      message: 'Activa las notificaciones para saber al momento si cambia un raite.',
      action: 'Activar',
      browserHelp: 'Permite las notificaciones de este sitio en la configuración de tu navegador.',
    },
  },
});
