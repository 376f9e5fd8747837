export { common } from './common';
export { errors } from './errors';
export { problems } from './problems';
export { signIn } from './sign-in';
