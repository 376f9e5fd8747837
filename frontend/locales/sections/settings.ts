import { defineStrings } from '../define-strings';

export const settings = defineStrings({
  en: {
    title: 'Settings',
    summary: 'Language, notifications and privacy',
    languageHint: 'Also for your notifications, e-mails and texts.',
    groups: { signIn: 'How you sign in', privacy: 'Privacy and safety', about: 'About' },
    notifications: {
      title: 'Notifications',
      offline: 'You need a connection to change these.',
      pushGroup: 'Tell me about',
      mailGroup: { email: 'By e-mail', sms: 'By text' },
      noPush:
        'This app can’t send push notifications yet, so the messages below are how we reach you when it’s closed.',
      switches: {
        requests: {
          label: 'Seat requests',
          description: 'Someone asks for a seat or gives one up',
        },
        decisions: {
          label: 'Answers to my requests',
          description: 'Accepted, declined or removed',
        },
        routeChanges: {
          label: 'Route changes',
          description: 'A new time, place or price, or a pause',
        },
        skips: { label: 'Skipped dates', description: 'Someone can’t go on a date' },
        reminders: { label: 'Ride reminders', description: 'The evening before, or 3 hours ahead' },
        alerts: { label: 'New matching routes', description: 'For the alerts you’ve saved' },
        messages: { label: 'Messages', description: 'Who wrote, never what they wrote' },
        pro: { label: 'Pro', description: 'Before it ends, and when it does' },
        noticesByMail: {
          label: 'Updates I haven’t seen',
          description: 'After 2 minutes, if no push can reach you',
        },
        messagesByMail: {
          label: 'Unread messages',
          description: 'Once an hour at most, without their text',
        },
        remindersByMail: { label: 'Reminders too', description: 'If no push can reach you' },
      },
    },
    contact: {
      phone: 'Phone',
      email: 'E-mail',
      missing: 'Not added yet',
      new: { phone: 'New phone number', email: 'New e-mail address' },
      explanation:
        'We’ll send one code to confirm it’s you, and another to the new number or address. Nobody else on TuleRuta sees either.',
      via: 'Confirm it’s me at',
      sendCodes: 'Send codes',
      codeFor: 'Code sent to\n{{contact}}',
      startOver: 'Start over',
      saved: 'Saved. You can now sign in with it.',
    },
    download: {
      title: 'Download my data',
      summary: 'Everything we keep about you, in one file',
      pending: 'Preparing your file…',
    },
    version: 'TuleRuta version {{version}}',
    signOut: {
      action: 'Sign out',
      title: 'Sign out?',
      message:
        'You keep your seats, routes and chats. They’re just removed from this phone until you sign in again.',
      unsent_one: '{{count}} message hasn’t been sent yet, and will be lost.',
      unsent_other: '{{count}} messages haven’t been sent yet, and will be lost.',
    },
    signOutEverywhere: {
      action: 'Sign out everywhere',
      title: 'Sign out everywhere?',
      message: 'Every phone and browser is signed out of your account, this one too.',
    },
    deleteAccount: {
      action: 'Delete account',
      title: 'Delete your account?',
      message:
        'Your profile and routes are erased, your seats are cancelled, and your carpools are told. Your messages stay, without your name. This can’t be undone. A Pro subscription goes on until you cancel it in the store.',
    },
  },
  es: {
    title: 'Configuración',
    summary: 'Idioma, notificaciones y privacidad',
    languageHint: 'También para tus notificaciones, correos y textos.',
    groups: { signIn: 'Cómo entras', privacy: 'Privacidad y seguridad', about: 'Acerca de' },
    notifications: {
      title: 'Notificaciones',
      offline: 'Necesitas conexión para cambiar esto.',
      pushGroup: 'Avísame de',
      mailGroup: { email: 'Por correo', sms: 'Por texto' },
      noPush:
        'Esta app todavía no manda notificaciones al celular, así que te avisamos con los mensajes de abajo cuando está cerrada.',
      switches: {
        requests: { label: 'Solicitudes de lugar', description: 'Alguien pide un lugar o lo deja' },
        decisions: {
          label: 'Respuestas a mis solicitudes',
          description: 'Si te aceptan, te rechazan o te quitan',
        },
        routeChanges: {
          label: 'Cambios de ruta',
          description: 'Otra hora, sitio o precio, o una pausa',
        },
        skips: { label: 'Días cancelados', description: 'Alguien no puede ir un día' },
        reminders: {
          label: 'Recordatorios de viaje',
          description: 'La tarde anterior, o 3 horas antes',
        },
        alerts: {
          label: 'Rutas nuevas que te sirven',
          description: 'Para las alertas que guardaste',
        },
        messages: { label: 'Mensajes', description: 'Quién escribió, nunca lo que escribió' },
        pro: { label: 'Pro', description: 'Antes de que termine, y al terminar' },
        noticesByMail: {
          label: 'Avisos que no he visto',
          description: 'A los 2 minutos, si no te llega la notificación',
        },
        messagesByMail: {
          label: 'Mensajes sin leer',
          description: 'Una vez por hora como mucho, sin su texto',
        },
        remindersByMail: {
          label: 'También recordatorios',
          description: 'Si no te llega la notificación',
        },
      },
    },
    contact: {
      phone: 'Celular',
      email: 'Correo',
      missing: 'Aún no lo agregas',
      new: { phone: 'Celular nuevo', email: 'Correo nuevo' },
      explanation:
        'Te mandamos un código para confirmar que eres tú, y otro al celular o correo nuevo. Nadie más en TuleRuta los ve.',
      via: 'Confirmar que soy yo en',
      sendCodes: 'Enviar códigos',
      codeFor: 'Código enviado a\n{{contact}}',
      startOver: 'Empezar de nuevo',
      saved: 'Guardado. Ya puedes usarlo para entrar.',
    },
    download: {
      title: 'Descargar mis datos',
      summary: 'Todo lo que guardamos de ti, en un archivo',
      pending: 'Preparando tu archivo…',
    },
    version: 'TuleRuta versión {{version}}',
    signOut: {
      action: 'Cerrar sesión',
      title: '¿Cerrar sesión?',
      message:
        'Conservas tus lugares, rutas y mensajes. Solo se quitan de este celular hasta que entres de nuevo.',
      unsent_one: '{{count}} mensaje no se ha enviado y se perderá.',
      unsent_other: '{{count}} mensajes no se han enviado y se perderán.',
    },
    signOutEverywhere: {
      action: 'Cerrar todas las sesiones',
      title: '¿Cerrar todas las sesiones?',
      message: 'Tu sesión se cierra en todos los celulares y navegadores, también en este.',
    },
    deleteAccount: {
      action: 'Eliminar cuenta',
      title: '¿Eliminar tu cuenta?',
      message:
        'Se borran tu perfil y tus rutas, se cancelan tus lugares y avisamos a quienes viajan contigo. Tus mensajes se quedan, sin tu nombre. No se puede deshacer. Una suscripción a Pro sigue hasta que la canceles en la tienda.',
    },
  },
});
