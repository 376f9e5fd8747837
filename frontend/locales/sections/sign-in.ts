import { defineStrings } from '../define-strings';

export const signIn = defineStrings({
  en: {
    tagline: 'Weekly carpools with your Stockton neighbors',
    title: 'Sign in or join',
    subtitle: 'We’ll send you a 6-digit code. No password.',
    contact: 'Phone or e-mail',
    email: 'E-mail',
    sendCode: 'Send code',
    codeTitle: 'Enter your code',
    sentBy: { email: 'We e-mailed it to {{contact}}.', sms: 'We texted it to {{contact}}.' },
    code: '6-digit code',
    verify: 'Continue',
    resend: 'Send a new code',
    resendIn: 'New code in {{seconds}} s',
    changeContact: 'Use another phone or e-mail',
  },
  es: {
    tagline: 'Raites cada semana con tus vecinos de Stockton',
    title: 'Entra o regístrate',
    subtitle: 'Te mandamos un código de 6 dígitos. Sin contraseña.',
    contact: 'Celular o correo',
    email: 'Correo',
    sendCode: 'Enviar código',
    codeTitle: 'Escribe tu código',
    sentBy: {
      email: 'Lo mandamos por correo a {{contact}}.',
      sms: 'Lo mandamos por texto al {{contact}}.',
    },
    code: 'Código de 6 dígitos',
    verify: 'Continuar',
    resend: 'Enviar otro código',
    resendIn: 'Otro código en {{seconds}} s',
    changeContact: 'Usar otro celular o correo',
  },
});
