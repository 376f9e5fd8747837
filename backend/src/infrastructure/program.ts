import { isOutage } from './database/connection';

type SystemError = NodeJS.ErrnoException & { port?: number; hostname?: string };

// A wrong role or password, a missing database, or missing privileges.
const DATABASE_REFUSAL_CODE = /^(28...|3D000|42501)$/;

export const isDatabaseRefusal = ({ code = '', message }: NodeJS.ErrnoException): boolean =>
  DATABASE_REFUSAL_CODE.test(code) || message.startsWith('SASL');

export function explainFailure(error: SystemError): string {
  if (error.code === 'EADDRINUSE') {
    return `Port ${error.port} is taken. Stop what is using it, or set PORT to another.`;
  }
  if (error.syscall === 'listen' || (error.hostname && error.hostname === process.env.HOST)) {
    return `The server can't listen at HOST and PORT (${error.message}).`;
  }
  if (error.code === 'ERR_INVALID_URL' || error instanceof URIError) {
    return 'DATABASE_URL is not a valid URL. Percent-encode its user and password.';
  }
  if (isDatabaseRefusal(error)) return `PostgreSQL refused DATABASE_URL (${error.message}).`;
  if (isOutage(error)) {
    return `PostgreSQL can't be reached (${error.message || error.code}). Start it, or set DATABASE_URL to its address.`;
  }
  return error.message;
}

/** Runs an entry point. On failure, prints a one-line explanation and exits with code 1. */
export async function runProgram(program: () => Promise<void>): Promise<void> {
  await program().catch((error: SystemError) => {
    console.error(explainFailure(error));
    process.exit(1);
  });
}
