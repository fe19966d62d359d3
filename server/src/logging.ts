import type { FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify';
import { errorCode } from './errors';

export interface LogStream {
  write(line: string): void;
}

// Addresses and error messages can quote tokens, e-mails and health values, so the log holds
// only a request's route pattern and an error's kind and place.

const describeRequest = (request: FastifyRequest) => ({
  method: request.method,
  route: request.routeOptions.url,
});

const describeError = (error: FastifyError) => ({
  type: error.name,
  message: errorCode(error),
  stack: error.stack?.match(/^ +at .+:\d+:\d+\)?$/gm)?.join('\n') ?? '',
});

export const loggerOptions = (
  level: string,
  stream?: LogStream,
): FastifyServerOptions['logger'] => ({
  level,
  stream,
  serializers: { req: describeRequest, err: describeError },
  // The WebSocket plugin logs the address of an upgrade that no route takes.
  redact: { paths: ['path'], remove: true },
});
