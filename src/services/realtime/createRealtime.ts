import type { PositionFix } from '../../api/generated/endpoints';
import { createEmitter } from '../../utils/createEmitter';
import type { Connection } from './createConnection';
import type { ServerClock } from './createServerClock';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

const TOKEN_ERROR_CODES = ['token_expired', 'token_invalid'];

type JoinResult = { ok: true; serverTime: string } | { ok: false; code: string };

export interface Realtime extends Omit<Connection, 'socket'> {
  isConnected(): boolean;
  /** Joins the event's room, now and after every reconnect. Returns the function that leaves. */
  joinEvent(eventId: string): () => void;
  hasRooms(): boolean;
  subscribe<Payload>(name: string, listener: (payload: Payload) => void): () => void;
  /** The server sends positions only while they have a listener, since they can fill a weak link. */
  subscribeToPositions(listener: (fixes: PositionFix[]) => void): () => void;
  /** Reports that messages may have been missed, once the rooms have been joined again. */
  subscribeToReconnect(listener: () => void): () => void;
  /** Rejects when the socket is disconnected or no acknowledgement arrives in time. */
  emitWithAck<Acknowledgement>(name: string, payload: unknown): Promise<Acknowledgement>;
  /** Returns epoch milliseconds on the server's clock, as measured by the latest join. */
  getServerTime(): number;
  subscribeToClockSync(listener: () => void): () => void;
}

export function createRealtime(
  { socket, ...connection }: Connection,
  serverClock: ServerClock,
): Realtime {
  const referenceCounts = new Map<string, number>();
  const reconnects = createEmitter<[]>();
  let positionListenerCount = 0;
  let hasMissedMessages = false;

  async function emitWithAck<Acknowledgement>(name: string, payload: unknown) {
    // socket.io would buffer the message and send it at an unknown later time.
    if (!socket.connected) throw new Error(`Cannot emit "${name}": the socket is disconnected`);
    const timedSocket = socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS);
    return (await timedSocket.emitWithAck(name, payload)) as Acknowledgement;
  }

  async function sendJoin(eventId: string) {
    const sentAt = Date.now();
    const result = await emitWithAck<JoinResult>('join', eventId).catch(() => null);

    if (result?.ok) {
      serverClock.setOffset(Date.parse(result.serverTime) - (sentAt + Date.now()) / 2);
    } else if (result && TOKEN_ERROR_CODES.includes(result.code)) {
      await connection.reauthenticate();
    } else if (!result || result.code === 'service_unavailable') {
      // Closing the transport leads to a reconnect with backoff, which joins every room again.
      if (socket.connected) socket.io.engine.close();
    }
  }

  function joinEvent(eventId: string) {
    const referenceCount = referenceCounts.get(eventId) ?? 0;
    referenceCounts.set(eventId, referenceCount + 1);
    if (referenceCount === 0 && socket.connected) void sendJoin(eventId);

    return () => {
      const remainingCount = (referenceCounts.get(eventId) ?? 0) - 1;
      if (remainingCount > 0) referenceCounts.set(eventId, remainingCount);
      else if (referenceCounts.delete(eventId) && socket.connected) socket.emit('leave', eventId);
    };
  }

  function sendPositionDemand() {
    if (socket.connected) socket.emit('positions', positionListenerCount > 0);
  }

  function subscribeToPositions(listener: (fixes: PositionFix[]) => void) {
    socket.on('position', listener);
    positionListenerCount += 1;
    sendPositionDemand();
    return () => {
      socket.off('position', listener);
      positionListenerCount -= 1;
      sendPositionDemand();
    };
  }

  connection.subscribeToStatus((status) => {
    if (status === 'interrupted') hasMissedMessages = true;
  });

  socket.on('connect', async () => {
    const isReconnect = hasMissedMessages;
    hasMissedMessages = true;
    sendPositionDemand();
    await Promise.all([...referenceCounts.keys()].map(sendJoin));
    if (isReconnect) reconnects.emit();
  });

  return {
    ...connection,
    isConnected: () => socket.connected,
    joinEvent,
    hasRooms: () => referenceCounts.size > 0,
    subscribe(name, listener) {
      socket.on(name, listener);
      return () => void socket.off(name, listener);
    },
    subscribeToPositions,
    subscribeToReconnect: reconnects.subscribe,
    emitWithAck,
    getServerTime: serverClock.getTime,
    subscribeToClockSync: serverClock.subscribe,
  };
}
