import type { WebSocket } from 'ws';
import { z } from 'zod';
import { findSession } from '../auth/sessions';
import type { Context } from '../context';
import { Refusal, refusalForFault, UNREADABLE } from '../errors';
import { closeAsSignedOut, sendText } from './connections';
import type { Frame } from './eventBus';

const envelopeSchema = z.looseObject({
  type: z.string().max(100),
  /** Echoed in an error, so that the app knows which of its frames was turned down. */
  clientId: z.unknown().optional(),
});

function readFrame(text: string) {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

async function handleFrame(context: Context, socket: WebSocket, sessionId: string, text: string) {
  const reply = <Sent extends Frame>(sent: Sent) => sendText(socket, JSON.stringify(sent));
  const frame = readFrame(text);
  if (frame?.type === 'ping') return reply({ type: 'pong' });
  const events = context.areas.flatMap(area => area.socketEvents ?? []);
  const event = events.find(({ type }) => type === frame?.type);
  try {
    if (!event) throw new Refusal(400, UNREADABLE);
    const session = await findSession(context.db, sessionId);
    if (!session) return closeAsSignedOut(socket);
    await event.handle(frame, { context, member: session.member, reply });
  } catch (error) {
    if (!(error instanceof Refusal)) context.reportError(error, `socket event ${event?.type}`);
    const { status, message } = error instanceof Refusal ? error : refusalForFault(error);
    const clientId = typeof frame?.clientId === 'string' ? frame.clientId : undefined;
    reply({ type: 'error', event: frame?.type, clientId, status, message });
  }
}

/** Handles a socket's frames in order, reading no more while some are waiting. */
export function receiveFrames(context: Context, socket: WebSocket, sessionId: string): void {
  let queue = Promise.resolve();
  let waiting = 0;
  socket.on('message', data => {
    waiting += 1;
    socket.pause();
    queue = queue.then(async () => {
      await handleFrame(context, socket, sessionId, data.toString());
      waiting -= 1;
      if (waiting === 0) socket.resume();
    });
  });
}
