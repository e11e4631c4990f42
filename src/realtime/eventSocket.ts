const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
export const PING_INTERVAL_MS = 25_000;
export const RESPONSE_TIMEOUT_MS = 10_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

export type Resource = 'appointment' | 'notification' | 'program' | 'ticket';

type ServerMessage = { type: 'ready' | 'pong' } | { type: 'resource_changed'; resource: Resource };

interface EventSocketOptions {
  url: string;
  token: string;
  /** Called after each connection, because events are lost while there is none. */
  onReady(): void;
  onChange(resource: Resource): void;
  onUnauthenticated(): void;
}

export interface EventSocket {
  /** Pings an open connection, or skips the remaining backoff. */
  checkConnection(): void;
  close(): void;
}

export function openEventSocket({ url, token, onReady, onChange, onUnauthenticated }: EventSocketOptions): EventSocket {
  let socket: WebSocket | null = null;
  let isAwaitingResponse = false;
  let failureCount = 0;
  // At any time, exactly one of the response timeout, the next ping and the next attempt is pending.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function awaitResponse() {
    isAwaitingResponse = true;
    setTimer(reconnectWithBackoff, RESPONSE_TIMEOUT_MS);
  }

  function disconnect() {
    clearTimeout(timer);
    if (socket) {
      // A dead connection can report its close minutes later, when another one is already open.
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  function reconnectWithBackoff() {
    disconnect();
    const maxDelayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS);
    // The jitter spreads out the apps that one server restart disconnected.
    setTimer(connect, (maxDelayMs * (1 + Math.random())) / 2);
  }

  function handleMessage(message: ServerMessage) {
    isAwaitingResponse = false;
    setTimer(checkConnection, PING_INTERVAL_MS);
    if (message.type === 'ready') {
      failureCount = 0;
      onReady();
    } else if (message.type === 'resource_changed') {
      onChange(message.resource);
    }
  }

  function connect() {
    socket = new WebSocket(url);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data));
    socket.onclose = ({ code }) => {
      reconnectWithBackoff();
      if (code === UNAUTHENTICATED_CLOSE_CODE) {
        onUnauthenticated();
      }
    };
    awaitResponse();
  }

  function checkConnection() {
    if (!socket) {
      connect();
    } else if (!isAwaitingResponse) {
      socket.send(JSON.stringify({ type: 'ping' }));
      awaitResponse();
    }
  }

  connect();
  return { checkConnection, close: disconnect };
}
