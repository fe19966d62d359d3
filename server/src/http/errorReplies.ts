import type { FastifyError, FastifyReply } from 'fastify';
import type { Context } from '../context';
import { NOT_FOUND, Refusal, refusalForFault, UNREADABLE } from '../errors';
import type { Api } from './api';

const MESSAGES_BY_STATUS: Record<number, string> = {
  403: 'You cannot open that.',
  404: NOT_FOUND,
  413: 'That is too large to send.',
  429: 'Too many tries. Please wait a minute and try again.',
};

export const sendRefusal = (reply: FastifyReply, { status, message }: Refusal) =>
  reply.code(status).type('application/json').send(JSON.stringify({ message }));

/** The refusal for an error that the request itself caused. */
function refusalFor(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.validation) return new Refusal(400, error.validation[0]?.message ?? UNREADABLE);
  const { statusCode = 500 } = error;
  if (statusCode >= 500) return undefined;
  return new Refusal(statusCode, MESSAGES_BY_STATUS[statusCode] ?? UNREADABLE);
}

export function answerErrorsPlainly(api: Api, context: Context): void {
  api.setNotFoundHandler((_request, reply) => sendRefusal(reply, new Refusal(404, NOT_FOUND)));
  api.setErrorHandler((error: FastifyError, request, reply) => {
    const refusal = refusalFor(error);
    if (!refusal) context.reportError(error, `${request.method} ${request.routeOptions.url}`);
    return sendRefusal(reply, refusal ?? refusalForFault(error));
  });
}
