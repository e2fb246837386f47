import type { Socket } from 'socket.io-client';

import type { Adapters } from '../../adapters/types';
import { createEmitter } from '../../utils/createEmitter';
import type { Session } from '../session/createSession';
import { getReconnectDelayMs } from './getReconnectDelayMs';

/** `interrupted` means that a connection attempt failed and another is scheduled. */
export type ConnectionStatus = 'stopped' | 'connecting' | 'connected' | 'interrupted';

export interface Connection {
  socket: Socket;
  getStatus(): ConnectionStatus;
  subscribeToStatus(listener: (status: ConnectionStatus) => void): () => void;
  /** Connects, and skips the remaining backoff delay when already started. */
  start(): void;
  stop(): void;
  /** Refreshes the access token and repeats the handshake with it. */
  reauthenticate(): Promise<void>;
}

/** Keeps one socket connected as the session's user. */
export function createConnection(
  adapters: Pick<Adapters, 'apiUrl' | 'createSocket'>,
  session: Session,
): Connection {
  const statusChanges = createEmitter<[ConnectionStatus]>();
  let status: ConnectionStatus = 'stopped';
  let handshakeToken: string | null = null;
  let handshakeIdentity = '';
  let attemptCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // The server assigns the private rooms by user and role during the handshake.
  function getIdentity() {
    const { user } = session.getState();
    return user ? `${user.id}:${user.role}` : '';
  }

  const socket = adapters.createSocket(adapters.apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    // The built-in reconnection stops after a rejected handshake or a disconnect by the server.
    reconnection: false,
    auth: async (sendAuth) => {
      handshakeToken = await session.getAccessToken();
      handshakeIdentity = getIdentity();
      sendAuth(handshakeToken ? { token: handshakeToken } : {});
    },
  });

  function setStatus(nextStatus: ConnectionStatus) {
    if (nextStatus === status) return;
    status = nextStatus;
    statusChanges.emit(status);
  }

  function connect() {
    clearTimeout(reconnectTimer);
    reconnectTimer = undefined;
    socket.connect();
  }

  function scheduleReconnect() {
    if (status === 'stopped') return;
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(connect, getReconnectDelayMs(attemptCount++, Math.random()));
  }

  function start() {
    if (status !== 'stopped' && reconnectTimer === undefined) return;
    if (status === 'stopped') setStatus('connecting');
    attemptCount = 0;
    connect();
  }

  function stop() {
    setStatus('stopped');
    clearTimeout(reconnectTimer);
    socket.disconnect();
  }

  function restart() {
    if (status === 'stopped') return;
    stop();
    start();
  }

  async function refreshHandshakeToken() {
    // After a failed refresh the server rejects the next handshake, which refreshes again.
    if (handshakeToken) await session.refreshAccessToken(handshakeToken).catch(() => undefined);
  }

  socket.on('connect', () => {
    attemptCount = 0;
    setStatus('connected');
  });

  socket.on('disconnect', () => {
    if (status === 'stopped') return;
    scheduleReconnect();
    setStatus('connecting');
  });

  socket.on('connect_error', async () => {
    // The socket stays active after a transport error and becomes inactive after a rejection.
    if (!socket.active) await refreshHandshakeToken();
    if (status === 'stopped' || status === 'connected') return;
    scheduleReconnect();
    if (socket.active || attemptCount > 1) setStatus('interrupted');
  });

  session.subscribe((event) => {
    const isHandshakePending = event === 'restored' && status !== 'connected';
    if (!isHandshakePending && getIdentity() !== handshakeIdentity) restart();
  });

  return {
    socket,
    getStatus: () => status,
    subscribeToStatus: statusChanges.subscribe,
    start,
    stop,
    async reauthenticate() {
      await refreshHandshakeToken();
      restart();
    },
  };
}
