import { errorCode } from '../errors';
import type { Program } from '../program';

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
    process.on(signal, () => (closing ??= program.close()));
  }
  return url;
}
