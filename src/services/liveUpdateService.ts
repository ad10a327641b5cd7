import { io } from 'socket.io-client';
import type { Topic } from '../models/remoteState';
import { createTopicBatcher } from './topicBatcher';

/** A supervisor receives these for every punch in the team. */
const PUNCH_TOPICS: Topic[] = ['today', 'attendance', 'team'];

function getMinRefetchIntervalMs(topic: Topic): number {
  return PUNCH_TOPICS.includes(topic) ? 5000 : 1000;
}

type Options = {
  serverUrl: string;
  token: string;
  onInvalidate: (topic: Topic) => void;
  /** Called after each connection, since events sent before it are not repeated. */
  onConnect: () => void;
};

/** Opens the Socket.IO connection and returns the function that closes it. */
export function subscribeToLiveUpdates({
  serverUrl,
  token,
  onInvalidate,
  onConnect,
}: Options): () => void {
  const batcher = createTopicBatcher(onInvalidate, getMinRefetchIntervalMs);
  const socket = io(serverUrl, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelayMax: 30_000,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO does not reconnect after the server refuses or closes a socket.
  // The profile call tells a revoked session (401) from a temporary refusal.
  function handleConnectionLoss(): void {
    if (!socket.active) {
      batcher.add(['profile']);
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => socket.connect(), 30_000);
    }
  }

  socket.on('connect', onConnect);
  socket.on('connect_error', handleConnectionLoss);
  socket.on('disconnect', handleConnectionLoss);
  socket.on('invalidate', (event: { topics: Topic[] }) =>
    batcher.add(event.topics),
  );

  return () => {
    socket.off().disconnect();
    clearTimeout(retryTimer);
    batcher.cancel();
  };
}
