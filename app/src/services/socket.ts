export interface Frame {
  type: string;
}

export interface SocketEvents<Received extends Frame = Frame> {
  onOpen?(): void;
  onClose?(): void;
  /** Gets every frame. `Received` names the kinds that this listener picks out by `type`. */
  onFrame?(frame: Received): void;
}

// A phone that loses its signal is never told that its socket died, so it asks.
const QUIET_MS = 25_000;
const ANSWER_MS = 10_000;

/** The WebSocket to the server, one connection at a time. Reconnecting is its caller's job. */
export function createSocket() {
  const listeners = new Set<SocketEvents>();
  let socket: WebSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function close(): void {
    if (!socket) return;
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
    listeners.forEach(listener => listener.onClose?.());
  }

  /** False when there is no connection to send on. */
  function send<Sent extends Frame>(frame: Sent): boolean {
    if (socket?.readyState !== WebSocket.OPEN) return false;
    socket.send(JSON.stringify(frame));
    return true;
  }

  function expectAnswer(): void {
    clearTimeout(timer);
    timer = setTimeout(close, ANSWER_MS);
  }

  /** Closes the connection unless the server answers soon. */
  function probe(): void {
    if (send({ type: 'ping' })) expectAnswer();
  }

  function noteAlive(): void {
    clearTimeout(timer);
    timer = setTimeout(probe, QUIET_MS);
  }

  function open(url: string): void {
    close();
    socket = new WebSocket(url);
    expectAnswer();
    socket.onopen = () => {
      noteAlive();
      listeners.forEach(listener => listener.onOpen?.());
    };
    socket.onmessage = event => {
      noteAlive();
      const frame: Frame = JSON.parse(event.data);
      listeners.forEach(listener => listener.onFrame?.(frame));
    };
    socket.onclose = close;
  }

  return {
    open,
    close,
    send,
    probe,
    isOpen: () => socket?.readyState === WebSocket.OPEN,
    listen<Received extends Frame>(events: SocketEvents<Received>): () => void {
      listeners.add(events);
      return () => listeners.delete(events);
    },
  };
}

export type Socket = ReturnType<typeof createSocket>;
