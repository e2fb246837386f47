import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { waitFor } from '@testing-library/react-native';
import { Server } from 'socket.io';
import { io } from 'socket.io-client';

import { buildCredentials, buildUser } from '../../../../test/buildUser';
import { createFakeAdapters } from '../../../../test/createFakeAdapters';
import { getServices } from '../../getServices';

jest.mock('../getReconnectDelayMs', () => ({ getReconnectDelayMs: () => 5 }));

const SERVER_TIME = '2031-03-09T14:20:00Z';
const teardowns: (() => unknown)[] = [];

const waitUntil = (assertion: () => void) => waitFor(assertion, { timeout: 10_000, interval: 10 });

/** Starts a Socket.IO server on loopback, and the services of an app that talks to it. */
async function startServer() {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const server = new Server(httpServer);
  const expiredTokens = new Set<string>();
  const handshakeTokens: unknown[] = [];
  const messages: string[] = [];

  server.use((socket, next) => {
    const { token } = socket.handshake.auth;
    handshakeTokens.push(token);
    next(expiredTokens.has(token) ? new Error('token_expired') : undefined);
  });
  server.on('connection', (socket) => {
    socket.on('join', (eventId, acknowledge) => {
      if (expiredTokens.has(socket.handshake.auth.token)) {
        return acknowledge({ ok: false, code: 'token_expired' });
      }
      messages.push(`join ${eventId}`);
      acknowledge({ ok: true, serverTime: SERVER_TIME });
    });
    socket.on('leave', (eventId) => messages.push(`leave ${eventId}`));
    socket.on('echo', (payload, acknowledge) => acknowledge(payload));
  });

  const fakes = createFakeAdapters();
  fakes.api.setResponse('POST /auth/refresh', buildCredentials({ accessToken: 'access-2' }));
  const apiUrl = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  const { realtime, session } = getServices({ ...fakes, apiUrl, createSocket: io });
  teardowns.push(realtime.stop, () => server.close());

  async function connect() {
    realtime.start();
    await waitUntil(() => expect(realtime.getStatus()).toBe('connected'));
  }

  return { server, realtime, session, expiredTokens, handshakeTokens, messages, connect };
}

afterEach(async () => {
  for (const teardown of teardowns.splice(0)) await teardown();
});

it('stays in a room until its last user has left', async () => {
  const { realtime, messages, connect } = await startServer();
  await connect();
  const leaveFirst = realtime.joinEvent('e1');
  const leaveSecond = realtime.joinEvent('e1');

  leaveFirst();
  await realtime.emitWithAck('echo', null);
  expect(messages).toEqual(['join e1']);

  leaveSecond();
  await waitUntil(() => expect(messages).toEqual(['join e1', 'leave e1']));
});

it('joins again and then reports the reconnect after the server disconnects it', async () => {
  const { server, realtime, messages, connect } = await startServer();
  realtime.subscribeToReconnect(() => messages.push('reconnected'));
  realtime.joinEvent('e1');
  await connect();
  await waitUntil(() => expect(messages).toEqual(['join e1']));

  server.disconnectSockets(true);

  await waitUntil(() => expect(messages).toEqual(['join e1', 'join e1', 'reconnected']));
});

it('refreshes the token after a rejected handshake', async () => {
  const { session, expiredTokens, handshakeTokens, connect } = await startServer();
  await session.signIn(buildCredentials());
  expiredTokens.add('access-1');

  await connect();

  expect(handshakeTokens).toEqual(['access-1', 'access-2']);
});

it('joins with a new token when the socket has outlived its token', async () => {
  const { realtime, session, expiredTokens, messages, connect } = await startServer();
  await session.signIn(buildCredentials());
  await connect();
  expiredTokens.add('access-1');

  realtime.joinEvent('e1');

  await waitUntil(() => expect(messages).toEqual(['join e1']));
});

it('repeats the handshake without a token after sign-out', async () => {
  const { session, handshakeTokens, connect } = await startServer();
  await session.signIn(buildCredentials());
  await connect();

  await session.signOut();

  await waitUntil(() => expect(handshakeTokens).toEqual(['access-1', undefined]));
});

it("repeats the handshake when the user's role changes", async () => {
  const { session, handshakeTokens, connect } = await startServer();
  await session.signIn(buildCredentials());
  await connect();

  await session.updateUser(buildUser({ role: 'organizer' }));

  await waitUntil(() => expect(handshakeTokens).toHaveLength(2));
});

it('is interrupted while the server is down', async () => {
  const { server, realtime, connect } = await startServer();
  await connect();

  await server.close();

  await waitUntil(() => expect(realtime.getStatus()).toBe('interrupted'));
});

it('takes the time from the server', async () => {
  const { realtime, connect } = await startServer();
  await connect();

  realtime.joinEvent('e1');

  await waitUntil(() => expect(new Date(realtime.getServerTime()).getUTCFullYear()).toBe(2031));
});

it('rejects a message while disconnected instead of buffering it', async () => {
  const { realtime } = await startServer();

  await expect(realtime.emitWithAck('fix', [])).rejects.toThrow('disconnected');
});
