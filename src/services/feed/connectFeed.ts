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

const RECONNECTION_DELAY_MS = 1000;
const MAX_RECONNECTION_DELAY_MS = 15_000;

export function connectFeed(options: FeedOptions): Feed {
  const socket = io(options.feedUrl, {
    transports: ['websocket'],
    auth: { accessToken: options.accessToken },
    forceNew: true,
    reconnectionDelay: RECONNECTION_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function handleInterruption() {
    options.onInterruption();
    // Socket.IO retries by itself unless the server closed or refused the connection.
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), RECONNECTION_DELAY_MS);
    }
  }

  socket.on('connect', options.onConnect);
  socket.on('disconnect', handleInterruption);
  socket.on('connect_error', handleInterruption);
  socket.on('appointment.created', options.onAppointmentCreated);
  socket.on('appointment.updated', options.onAppointmentUpdated);

  return {
    reconnect() {
      if (!socket.connected) {
        socket.disconnect().connect();
      }
    },
    close() {
      clearTimeout(retryTimer);
      socket.off().disconnect();
    },
  };
}
