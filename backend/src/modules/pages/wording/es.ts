import type { PageText } from './page-text';

export const es: PageText = {
  languageName: 'Español',
  openApp: 'Abrir la app',
  terms: {
    title: 'Términos de uso',
    lead: 'TuleRuta es un servicio sin fines de lucro que ayuda a la gente de Stockton y sus alrededores a compartir un viaje semanal. Al usarlo aceptas estos términos.',
    sections: [
      [
        'No revisamos los antecedentes de nadie',
        'No verificamos la identidad, el historial, la licencia, el seguro ni el carro de nadie. Tú decides con quién viajas. Queden de verse en un lugar público y avísale a alguien de confianza.',
      ],
      [
        'Quién puede usarlo',
        'Debes tener 18 años o más. Usa un nombre con el que te conozcan y ten una sola cuenta.',
      ],
      [
        'Si manejas',
        'Necesitas licencia vigente, un seguro que cubra a tus pasajeros y un carro en buen estado. Publica solo viajes que harías de todos modos.',
        'El precio de un lugar es una parte de lo que te cuesta el viaje. TuleRuta no es para manejar con fines de lucro.',
      ],
      [
        'El pago del viaje',
        'Se paga en efectivo a quien maneja. TuleRuta nunca cobra, guarda ni reembolsa el dinero de un viaje.',
      ],
      [
        'Cómo nos tratamos',
        'Avisa con tiempo cuando no puedas ir. No toleramos el acoso, las amenazas, el odio, el contenido sexual, las estafas ni manejar bajo los efectos del alcohol o las drogas.',
        'Puedes bloquear o reportar a cualquier persona desde una ruta, una solicitud o una conversación. Nuestro equipo lee cada reporte y puede suspender una cuenta y retirar sus rutas.',
      ],
      [
        'Pro',
        'Donde Pro está a la venta, tu tienda de apps lo cobra y lo renueva cada mes o cada año hasta que lo canceles ahí. Al cancelar, sigue hasta el final de lo que pagaste. La tienda se encarga de los reembolsos. Eliminar tu cuenta no lo cancela.',
        'Los puntos son un agradecimiento. No valen dinero.',
      ],
      [
        'De qué respondemos',
        'Ponemos a la gente en contacto; no damos transporte ni empleamos a quienes manejan. No podemos prometer que un viaje se haga ni que el servicio funcione siempre. Hasta donde la ley lo permite, no somos responsables de lo que las personas hagan o dejen de hacer. Estos términos se rigen por las leyes de California.',
      ],
      [
        'Cambios',
        'Estos términos están vigentes desde el 8 de enero de 2027. Publicamos aquí cualquier cambio, con su fecha.',
      ],
      ['Preguntas', 'Escribe a {support}.'],
    ],
  },
  privacy: {
    title: 'Privacidad',
    lead: 'Guardamos lo que hace falta para compartir un viaje y nada más. No mostramos anuncios, no usamos rastreadores y no vendemos tus datos.',
    sections: [
      [
        'Datos de contacto',
        'Guardamos tu celular o tu correo para que puedas entrar y para avisarte de tus viajes. Quienes viajan o manejan nunca lo ven. Nuestro equipo puede buscar tu cuenta con ese dato. Nuestros proveedores de correo y de mensajes de texto lo reciben para entregar lo que te enviamos.',
      ],
      [
        'Ubicación',
        'La app lee tu posición solo cuando tocas “Usar mi ubicación”, nunca en segundo plano. Usamos los sitios de una búsqueda para responderla y los guardamos solo si creas una alerta. Ninguna otra persona los ve. Tus sitios recientes se quedan en tu celular.',
        'Cualquier persona con cuenta puede ver el origen y el destino de una ruta que publiques. Por eso la app te pide elegir una esquina o un lugar público en vez de una casa.',
        'En la app del celular, los mapas son de Apple en iPhone y de Google en Android. Esas empresas reciben la zona que se muestra, tu dirección IP y datos de tu dispositivo, según sus propias políticas de privacidad.',
      ],
      [
        'Lo que tú creas',
        'Las personas con cuenta pueden ver tu nombre, foto, rutas, puntos y carro, desde cuándo eres miembro, cuántos viajes completaste y cuántas fechas cancelaste tarde al manejar. Solo las personas que aceptas ven tus placas.',
        'Las solicitudes, las notas de encuentro y las conversaciones se muestran solo a las dos personas involucradas. Se guardan en nuestro servidor, sin cifrado de extremo a extremo. Nuestro equipo ve un mensaje o la nota de una solicitud solo en un reporte sobre quien lo escribió. A las fotos les quitamos los datos ocultos, como el lugar donde se tomaron.',
        'Quien tenga la dirección de tu calendario puede ver tus viajes. Puedes desactivarla cuando quieras.',
      ],
      [
        'Compras',
        'Si compras Pro, guardamos el recibo de la tienda, el plan y sus fechas. Nunca vemos tu tarjeta.',
      ],
      [
        'Datos de uso',
        'Guardamos cuándo usó la app por última vez cada uno de tus dispositivos, su clave para notificaciones y qué avisos y mensajes has visto. Contamos las búsquedas por día, sin quién buscó ni dónde. Para frenar abusos guardamos una versión codificada de tu dirección IP por un día, más o menos. Nuestros registros no contienen datos de contacto, ubicaciones ni mensajes.',
      ],
      [
        'Tus opciones',
        'En Configuración puedes descargar tus datos, cambiar tus datos de contacto, apagar las notificaciones, cerrar todas las sesiones y eliminar tu cuenta.',
      ],
      [
        'Lo que queda cuando eliminas tu cuenta',
        'Los mensajes que enviaste se quedan en la conversación de la otra persona como “Cuenta eliminada”, con los teléfonos y correos ocultos. Las demás personas conservan su propio historial de solicitudes y viajes, con el origen y el destino de tus rutas, pero sin tu nombre. Los reportes que hiciste y las notas de nuestro equipo se quedan sin vínculo contigo y con esos mismos datos ocultos.',
        'Por seguridad, dos cosas se quedan un año: la copia de cualquier contenido tuyo que se haya reportado y, si te suspendieron o te bloquearon, una versión codificada de tus datos de contacto. Por eso, registrarte de nuevo no quita una suspensión ni un bloqueo. Los respaldos conservan datos anteriores hasta que se reemplazan.',
      ],
      [
        'Menores de 18 años',
        'TuleRuta es para personas adultas. Si alguien menor de 18 años tiene una cuenta, escribe a {support}.',
        'Si entraste pero nunca aceptaste los términos, borramos tu celular o correo cuando la cuenta cumple 30 días y no tiene ninguna sesión abierta. Para hacerlo ahora, usa el enlace de abajo para eliminar tu cuenta.',
      ],
      [
        'Cambios',
        'Esta política está vigente desde el 8 de enero de 2027. Publicamos aquí cualquier cambio, con su fecha.',
      ],
      [
        'Preguntas',
        'Escribe a {support}. Entregamos datos a las autoridades solo cuando la ley lo exige.',
      ],
    ],
  },
  support: {
    title: 'Ayuda',
    lead: '¿Estás en peligro? Llama al 911. Para todo lo demás, escribe a {support} en español o en inglés. Somos un equipo pequeño y leemos cada mensaje.',
    sections: [
      [
        'No me llegó el código',
        'Si esperas un correo, revisa el correo no deseado. Si esperas un texto, revisa el número y tu señal: puede tardar unos minutos y solo llega a números de Estados Unidos.',
        'Después de un minuto puedes pedir otro. Un código sirve por diez minutos, aunque venga otro en camino.',
      ],
      [
        'Perdí o cambié mi número',
        'Si tu cuenta también tiene un correo, entra con él y cambia tu número en Configuración. Si no, regístrate con el número nuevo y escribe a {support} para que suspendamos la cuenta anterior.',
      ],
      [
        'Un día no puedo ir',
        'Abre Mi semana desde Inicio y toca “No puedo ir”. Les avisamos al momento y tu lugar sigue siendo tuyo.',
      ],
      [
        'No hay raites para mí',
        'Amplía el horario, o toca “Avísame” y te diremos cuando haya una ruta que te sirva.',
      ],
      [
        'Alguien me incomodó',
        'Bloquea o reporta a esa persona desde la ruta, la solicitud o la conversación. No le decimos que lo hiciste. Recuerda que en TuleRuta no se revisan los antecedentes de nadie.',
      ],
      ['Quiero cancelar Pro', 'Cancélalo en las suscripciones de tu tienda de apps.'],
    ],
  },
  'delete-account': {
    title: 'Eliminar tu cuenta',
    lead: 'Puedes hacerlo aquí, sin la app. Te enviaremos un código para confirmar que eres tú. No se puede deshacer.',
    sections: [
      [
        'Qué pasa',
        'Borramos tu nombre, tu foto y tus datos de contacto, eliminamos tus rutas, cancelamos tus solicitudes y avisamos a quienes viajan contigo. La página de privacidad explica lo poco que queda.',
      ],
      ['Si pagas Pro', 'Tu suscripción sigue hasta que la canceles en tu tienda de apps.'],
    ],
  },
  deletion: {
    contactLabel: 'Tu celular o correo',
    sendCode: 'Enviar código',
    codeLabel: (sentTo) => `El código de seis dígitos enviado a ${sentTo}`,
    confirm: 'Eliminar mi cuenta',
    startOver: 'Empezar de nuevo',
    deleted: 'Tu cuenta se eliminó.',
    noAccount: 'Ninguna cuenta usa ese celular o correo, así que no había nada que eliminar.',
    problems: {
      INVALID_INPUT: 'Escribe un celular de diez dígitos o un correo.',
      FOREIGN_PHONE: 'Solo podemos mandar mensajes a números de Estados Unidos.',
      SMS_UNAVAILABLE: 'Por ahora no podemos mandar mensajes de texto. Usa tu correo o escríbenos.',
      WRONG_CODE: 'Ese código no es correcto. Revísalo e intenta de nuevo.',
      EXPIRED_CODE: 'Ese código ya venció. Empieza de nuevo para recibir otro.',
      TOO_MANY_CODES: 'Hoy se pidieron demasiados códigos. Intenta mañana.',
      TOO_MANY_TRIES: 'Demasiados códigos incorrectos. Espera diez minutos y empieza de nuevo.',
      RATE_LIMITED: 'Demasiados intentos. Intenta en una hora.',
      DELIVERY_FAILED: 'No pudimos enviar el código. Intenta en un momento.',
      UNAVAILABLE: 'Algo falló de nuestro lado. Intenta en un momento.',
    },
  },
};
