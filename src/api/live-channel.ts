import { io } from 'socket.io-client';

interface LiveChannelListeners {
  /** Also called on each connection, because events are lost while the socket is down. */
  onRevision(): void;
  onTillStatus(): void;
}

export interface LiveChannel {
  /** Connects at once if the socket is down; socket.io itself never retries after a refusal. */
  ensureConnected(): void;
  close(): void;
}

export function openLiveChannel(
  apiUrl: string,
  deviceToken: string,
  listeners: LiveChannelListeners,
): LiveChannel {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    auth: { token: deviceToken },
    forceNew: true,
    reconnectionDelayMax: 30_000,
  });
  socket.on('revision', listeners.onRevision).on('connect', listeners.onRevision);
  socket.on('till_status', listeners.onTillStatus).on('connect', listeners.onTillStatus);

  let hasFailed = false;
  socket.on('connect', () => (hasFailed = false));
  socket.on('connect_error', () => (hasFailed = true)).on('disconnect', () => (hasFailed = true));

  return {
    ensureConnected: () => {
      if (!hasFailed) return;
      hasFailed = false;
      socket.disconnect().connect();
    },
    close: () => socket.disconnect(),
  };
}
