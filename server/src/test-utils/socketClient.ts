import { once } from 'node:events';
import { WebSocket } from 'ws';

const WAIT_MS = 10_000;

export async function openSocket(serverUrl: string, token: string, options = {}) {
  const raw = new WebSocket(`${serverUrl.replace('http', 'ws')}/ws?token=${token}`, options);
  /** Frames that have arrived and that `next` has not taken. */
  const frames: any[] = [];
  raw.on('message', data => frames.push(JSON.parse(data.toString())));
  /** Resolves with the close code. */
  const closed = new Promise<number>(resolve => raw.on('close', resolve));
  await once(raw, 'open');

  const send = (frame: object) => raw.send(JSON.stringify(frame));

  /** Takes the oldest frame of that type, waiting for one if need be. */
  async function next(type: string) {
    const signal = AbortSignal.timeout(WAIT_MS);
    for (;;) {
      const index = frames.findIndex(frame => frame.type === type);
      if (index >= 0) return frames.splice(index, 1)[0];
      await once(raw, 'message', { signal });
    }
  }

  /** The frames left once the server has handled all that was sent. Proves that none came. */
  async function settle() {
    send({ type: 'ping' });
    await next('pong');
    return frames;
  }
  return { raw, frames, closed, send, next, settle, close: () => raw.close() };
}
export type TestSocket = Awaited<ReturnType<typeof openSocket>>;
