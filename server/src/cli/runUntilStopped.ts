import { errorCode } from '../errors';
import type { Program } from '../program';

/** Past this, a stuck job or database is left behind. Both are safe to interrupt. */
const STOP_DEADLINE_MS = 9000;

function stop(program: Program): Promise<void> {
  setTimeout(() => {
    program.context.log.error('Stopped with work still under way');
    process.exit(1);
  }, STOP_DEADLINE_MS).unref();
  return program.close();
}

/** Serves and runs jobs until a signal asks for a clean stop. Gives the address. */
export async function runUntilStopped(program: Program): Promise<string> {
  const { url } = await program.listen().catch(error => {
    if (errorCode(error) !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${program.context.settings.PORT} is in use. Set PORT to another.`);
  });
  program.startJobs();

  // Ctrl-C reaches the server twice when a wrapper passes it on.
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= stop(program)));
  }
  return url;
}
