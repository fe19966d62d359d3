import { chunk } from '@coachfit/core';
import type { WebSocket } from 'ws';
import { liveSessions, SIGN_IN_AGAIN, type Session } from '../auth/sessions';
import type { Context } from '../context';
import { ROWS_PER_STATEMENT } from '../db/database';

const SESSION_ENDED = 4401;
const RECONNECT = 1012;
const MAX_UNSENT_BYTES = 1024 * 1024;

interface Connection {
  socket: WebSocket;
  sessionId: string;
  hasAnswered: boolean;
}

export const closeAsSignedOut = (socket: WebSocket) => socket.close(SESSION_ENDED, SIGN_IN_AGAIN);

/** A reader that falls far behind is dropped. It reconnects and catches up over HTTP. */
export function sendText(socket: WebSocket, text: string): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(text);
}

/** The sockets open on this server, fed from the event bus. */
export function trackConnections({ bus, db }: Context) {
  const byUser = new Map<string, Set<Connection>>();
  const everyConnection = () => [...byUser.values()].flatMap(own => [...own]);

  bus.listen(message => {
    if (message.kind === 'gap') {
      for (const { socket } of everyConnection()) socket.close(RECONNECT);
      return;
    }
    if (message.kind === 'disconnect') {
      for (const { socket, sessionId } of byUser.get(message.userId) ?? []) {
        if ((message.sessionId ?? sessionId) === sessionId) closeAsSignedOut(socket);
      }
      return;
    }
    const text = JSON.stringify(message.frame);
    for (const userId of new Set(message.userIds)) {
      for (const { socket } of byUser.get(userId) ?? []) sendText(socket, text);
    }
  });

  function add(socket: WebSocket, { id: sessionId, member }: Session): void {
    const connection = { socket, sessionId, hasAnswered: true };
    const own = byUser.get(member.id) ?? new Set();
    byUser.set(member.id, own.add(connection));
    socket.on('pong', () => (connection.hasAnswered = true));
    socket.on('close', () => {
      own.delete(connection);
      if (own.size === 0) byUser.delete(member.id);
    });
  }

  /** Drops sockets that went silent, and any whose session ended without word on the bus. */
  async function heartbeat(): Promise<void> {
    const all = everyConnection();
    for (const connection of all) {
      if (connection.hasAnswered) connection.socket.ping();
      else connection.socket.terminate();
      connection.hasAnswered = false;
    }
    for (const some of chunk(all, ROWS_PER_STATEMENT)) {
      const ids = some.map(({ sessionId }) => sessionId);
      const rows = await liveSessions(db)
        .select('sessions.id')
        .where('sessions.id', 'in', ids)
        .execute();
      const live = new Set(rows.map(({ id }) => id));
      for (const { socket, sessionId } of some) if (!live.has(sessionId)) closeAsSignedOut(socket);
    }
  }
  return { add, heartbeat };
}
