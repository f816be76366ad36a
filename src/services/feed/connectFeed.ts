import { io } from 'socket.io-client';

export interface FeedEvent {
  id: string;
  doctorId: string;
  serviceDate: string;
}

interface FeedOptions {
  feedUrl: string;
  accessToken: string;
  onConnect(): void;
  /** The connection was lost, refused, or could not be made. */
  onInterruption(): void;
  onAppointmentCreated(event: FeedEvent): void;
  onAppointmentUpdated(event: FeedEvent): void;
}

export interface Feed {
  /** Skips the backoff delay; does nothing while connected. */
  reconnect(): void;
  close(): void;
}

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/** Exponential, with jitter so that a restarted server's clients do not return at once. */
export function calculateRetryDelay(failureCount: number): number {
  const ceilingMs = Math.min(
    MIN_RETRY_DELAY_MS * 2 ** failureCount,
    MAX_RETRY_DELAY_MS,
  );
  return ceilingMs * (0.5 + Math.random() / 2);
}

export function connectFeed(options: FeedOptions): Feed {
  const socket = io(options.feedUrl, {
    transports: ['websocket'],
    auth: { accessToken: options.accessToken },
    forceNew: true,
    // Socket.IO's own retries stop once the server closes or refuses a connection.
    reconnection: false,
  });
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function reconnect() {
    clearTimeout(retryTimer);
    if (!socket.connected) {
      socket.disconnect().connect();
    }
  }

  function handleInterruption() {
    options.onInterruption();
    retryTimer = setTimeout(reconnect, calculateRetryDelay(failureCount));
    failureCount += 1;
  }

  socket.on('connect', () => {
    failureCount = 0;
    options.onConnect();
  });
  socket.on('disconnect', handleInterruption);
  socket.on('connect_error', handleInterruption);
  socket.on('appointment.created', options.onAppointmentCreated);
  socket.on('appointment.updated', options.onAppointmentUpdated);

  return {
    reconnect,
    close() {
      clearTimeout(retryTimer);
      socket.off().disconnect();
    },
  };
}
