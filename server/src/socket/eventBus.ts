export interface Frame {
  type: string;
}

/** Plain JSON, so that a transport between servers can carry it. */
export type BusMessage =
  | { kind: 'frame'; userIds: string[]; frame: Frame }
  | { kind: 'disconnect'; userId: string; sessionId?: string }
  /** Messages may have been lost, so every device must catch up. */
  | { kind: 'gap' };

type Listener = (message: BusMessage) => void;

/** Carries each message to the listeners of every server, the sender's included. */
export interface BusTransport {
  send(message: BusMessage): void;
  listen(listener: Listener): void;
  /** Sends what is still waiting first. */
  close(): Promise<void>;
}

export interface EventBus extends Pick<BusTransport, 'listen'> {
  /** Sends a frame to every socket that those members have open. */
  publish<Sent extends Frame>(userIds: string[], frame: Sent): void;
  /** Closes the sockets of one session, or all of a member's. */
  disconnect(userId: string, sessionId?: string): void;
}

export function inProcessTransport(): BusTransport {
  const listeners: Listener[] = [];
  return {
    send: message => listeners.forEach(listener => listener(message)),
    listen: listener => listeners.push(listener),
    close: async () => {},
  };
}

export const createEventBus = (transport: BusTransport): EventBus => ({
  publish: (userIds, frame) => transport.send({ kind: 'frame', userIds, frame }),
  disconnect: (userId, sessionId) => transport.send({ kind: 'disconnect', userId, sessionId }),
  listen: listener => transport.listen(listener),
});
