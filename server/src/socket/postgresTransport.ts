import { randomUUID } from 'node:crypto';
import { connectAsProgram, type Connection } from '../db/postgres';
import { inProcessTransport, type BusMessage, type BusTransport } from './eventBus';

const CHANNEL = 'coachfit';
/** A notification must stay under 8,000 bytes. */
const PARTS = /.{1,7900}/g;
/** How often a lost connection is tried again, and a quiet one checked. */
const CHECK_EVERY_MS = 1000;

/**
 * Carries messages between servers through LISTEN and NOTIFY. What is waiting goes out as the
 * numbered parts of one statement, which PostgreSQL delivers together and in order.
 */
export async function postgresTransport(
  url: string,
  onLost: (error: unknown) => void,
): Promise<BusTransport> {
  const here = inProcessTransport();
  const ownId = randomUUID();
  let connection: Connection | undefined;
  let waiting: BusMessage[] = [];
  let hasDropped = false;
  let received = '';
  let turn: Promise<void> | undefined;

  function receive(payload = '') {
    const [sender, index, count, part = ''] = payload.split(' ');
    if (sender === ownId) return;
    received = index === '1' ? part : received + part;
    if (index !== count) return;
    const messages: BusMessage[] = JSON.parse(Buffer.from(received, 'base64').toString());
    messages.forEach(here.send);
  }

  async function connect() {
    const opened = await connectAsProgram(url, onLost);
    connection = opened;
    opened.on('notification', ({ payload }) => receive(payload));
    await opened.query(`listen ${CHANNEL}`);
    return opened;
  }

  async function reconnect() {
    const opened = await connect();
    here.send({ kind: 'gap' });
    if (hasDropped) waiting.push({ kind: 'gap' });
    hasDropped = false;
    return opened;
  }

  function takeParts(): string[] {
    const text = waiting.length > 0 ? Buffer.from(JSON.stringify(waiting)).toString('base64') : '';
    const parts = text.match(PARTS) ?? [];
    waiting = [];
    return parts.map((part, at) => `${ownId} ${at + 1} ${parts.length} ${part}`);
  }

  /** With nothing to send, the statement still shows that the connection is alive. */
  async function sendWaiting() {
    let parts: string[] = [];
    try {
      const open = connection ?? (await reconnect());
      do {
        parts = takeParts();
        await open.query('select pg_notify($1, unnest($2::text[]))', [CHANNEL, parts]);
      } while (waiting.length > 0);
    } catch (error) {
      onLost(error);
      hasDropped ||= parts.length + waiting.length > 0;
      waiting = [];
      void connection?.end();
      connection = undefined;
    } finally {
      turn = undefined;
    }
  }
  const flush = () => (turn ??= sendWaiting());

  await connect();
  const timer = setInterval(flush, CHECK_EVERY_MS);
  return {
    listen: here.listen,
    send(message) {
      here.send(message);
      waiting.push(message);
      if (connection) void flush();
    },
    async close() {
      clearInterval(timer);
      await turn;
      await connection?.end();
      connection = undefined;
    },
  };
}
