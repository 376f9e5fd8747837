export { common } from './common';
export { errors } from './errors';
export { problems } from './problems';
export { requests } from './requests';
export { signIn } from './sign-in';
export { map } from './map';
export { places } from './places';
export { notices } from './notices';
