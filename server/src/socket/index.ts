import websocket from '@fastify/websocket';
import type { Area } from '../area';
import { Refusal } from '../errors';
import type { Api } from '../http/api';
import { closeAsSignedOut, trackConnections } from './connections';
import { receiveFrames } from './frames';

export const MAX_FRAME_BYTES = 64 * 1024;
export const HEARTBEAT_MS = 30_000;
const GOING_AWAY = 1001;
const GOODBYE_MS = 1000;

export async function acceptSockets(api: Api): Promise<void> {
  await api.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    errorHandler(err, client, request) {
      request.log.info({ err }, 'Closed a socket that broke the protocol');
      client.close();
    },
    async preClose() {
      for (const client of api.websocketServer.clients) {
        client.close(GOING_AWAY);
        setTimeout(() => client.terminate(), GOODBYE_MS).unref();
      }
      api.websocketServer.close();
    },
  });
}

export const socket: Area = {
  routes(api, context) {
    const connections = trackConnections(context);
    const timer = setInterval(() => {
      connections.heartbeat().catch(error => context.reportError(error, 'the socket heartbeat'));
    }, HEARTBEAT_MS);
    api.addHook('onClose', async () => clearInterval(timer));

    api.route({
      method: 'GET',
      url: '/ws',
      config: { access: 'socket' },
      schema: { hide: true },
      handler() {
        throw new Refusal(426, 'Open this address as a WebSocket.');
      },
      wsHandler(client, { session }) {
        if (!session) return closeAsSignedOut(client);
        connections.add(client, session);
        receiveFrames(context, client, session.id);
      },
    });
  },
};
