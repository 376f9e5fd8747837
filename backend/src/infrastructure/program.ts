import { isOutage } from './database/connection';

type SystemError = Error & { code?: string; port?: number };

function explain(error: SystemError): string {
  if (error.code === 'EADDRINUSE') {
    return `Port ${error.port} is taken. Stop what is using it, or set PORT to another.`;
  }
  if (isOutage(error)) {
    return `PostgreSQL can't be reached (${error.message || error.code}). Start it, or set DATABASE_URL to its address.`;
  }
  return error.message;
}

/** Runs an entry point or a command. A failure ends it with a sentence instead of a stack. */
export async function runProgram(program: () => Promise<void>): Promise<void> {
  await program().catch((error: SystemError) => {
    console.error(explain(error));
    process.exit(1);
  });
}
