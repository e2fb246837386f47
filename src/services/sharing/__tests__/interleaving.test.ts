import fc from 'fast-check';

import { buildCredentials } from '../../../../test/buildUser';
import { activeSharing, START_TIME_MS } from '../../../../test/createCrewPhone';
import { createFakeAdapters } from '../../../../test/createFakeAdapters';
import { respondWithError } from '../../../../test/FakeApi';
import { buildReading } from '../../../../test/FakeLocation';
import { FakeRaceServer, FIXES_ROUTE } from '../../../../test/FakeRaceServer';
import { FakeSocket } from '../../../../test/FakeSocket';
import type { Adapters } from '../../../adapters/types';
import type { FixBatch } from '../../../api/generated/endpoints';
import { getServices } from '../../getServices';

const faults = [
  'goOffline',
  'goOnline',
  'openApp',
  'lockPhone',
  'loseAcknowledgement',
  'expireToken',
  'restartServer',
] as const;

const stepArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.record({ deliveryCount: fc.integer({ min: 1, max: 3 }) }) },
  { weight: 3, arbitrary: fc.record({ fault: fc.constantFrom(...faults) }) },
  { weight: 1, arbitrary: fc.record({ killAfterOperationCount: fc.nat(12) }) },
);

/** One phone and one server. The services are the app's; only storage and the network are fake. */
function createSimulation() {
  const fakes = createFakeAdapters();
  const server = new FakeRaceServer();
  const flags = { isAcknowledgementLost: false, isRestarting: false, tokenGeneration: 1 };
  const getValidToken = () => `access-${flags.tokenGeneration}`;

  function receiveFixes(batch: FixBatch, token: string | null) {
    const { isRestarting, isAcknowledgementLost } = flags;
    flags.isRestarting = false;
    if (isRestarting) return { status: 503, code: 'service_unavailable' };
    if (token !== getValidToken()) return { status: 401, code: 'token_expired' };
    const acknowledgement = server.receiveFixes(batch);
    flags.isAcknowledgementLost = false;
    if (isAcknowledgementLost) throw new TypeError('The connection closed before the answer');
    return acknowledgement;
  }

  fakes.api.setResponse('POST /auth/refresh', () =>
    buildCredentials({ accessToken: getValidToken() }),
  );
  fakes.api.setResponse(FIXES_ROUTE, (request) => {
    const reply = receiveFixes(request.body as FixBatch, request.accessToken);
    return 'code' in reply ? respondWithError(reply.status, reply.code)(request) : reply;
  });

  /** A killed runtime fails every operation, so nothing that it does afterwards has an effect. */
  function launch() {
    const life = { remainingOperationCount: Infinity };
    const guard =
      <Arguments extends unknown[], Result>(operation: (...values: Arguments) => Result) =>
      async (...values: Arguments): Promise<Awaited<Result>> => {
        if (--life.remainingOperationCount < 0) throw new Error('The app was killed');
        return await operation(...values);
      };
    const socket = new FakeSocket();
    const adapters: Adapters = {
      ...fakes,
      createSocket: () => socket as never,
      fetch: guard(fakes.fetch),
      database: {
        deleteFile: jest.fn(),
        execute: guard(fakes.database.execute.bind(fakes.database)),
        selectRows: guard(fakes.database.selectRows.bind(fakes.database)) as never,
      },
    };
    const services = getServices(adapters);
    socket.acknowledgements.fix = guard(async (batch: FixBatch) => {
      if (!fakes.network.isOnline) throw new Error('The acknowledgement timed out');
      return receiveFixes(batch, await services.session.getAccessToken());
    });
    return { ...services, socket, life };
  }

  let runtime = launch();
  const applyFault: Record<(typeof faults)[number], () => unknown> = {
    goOffline: () => fakes.network.setOnline(false),
    goOnline: () => fakes.network.setOnline(true),
    openApp: () => runtime.socket.connect(),
    lockPhone: () => runtime.socket.disconnect(),
    loseAcknowledgement: () => (flags.isAcknowledgementLost = true),
    expireToken: () => (flags.tokenGeneration += 1),
    restartServer: () => {
      flags.isRestarting = true;
      runtime.socket.disconnect();
    },
  };

  return {
    server,
    applyFault,
    getRuntime: () => runtime,
    relaunch: () => (runtime = launch()),
  };
}

it('delivers every recorded fix, in time order, whatever fails in between', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 40 }),
    async (steps) => {
      const { server, applyFault, getRuntime, relaunch } = createSimulation();
      await getRuntime().session.signIn(buildCredentials());
      await getRuntime().sharing.start(activeSharing);
      const recordedTimes: number[] = [];
      // A kill during a delivery may come before or after its reading is stored.
      const uncertainTimes = new Set<number>();
      let timeMs = START_TIME_MS;

      for (const step of steps) {
        const { sharing, life } = getRuntime();
        if ('fault' in step) applyFault[step.fault]();
        if ('killAfterOperationCount' in step) {
          life.remainingOperationCount = step.killAfterOperationCount;
        }
        if ('deliveryCount' in step) {
          const times = Array.from({ length: step.deliveryCount }, () => (timeMs += 10_000));
          await Promise.all(
            times.map((timestampMs) => sharing.handleReadings([buildReading({ timestampMs })])),
          );
          if (life.remainingOperationCount >= 0) recordedTimes.push(...times);
          else times.forEach((time) => uncertainTimes.add(time));
        }
        if (life.remainingOperationCount < 0) relaunch();
      }

      applyFault.goOnline();
      const { sharing } = relaunch();
      // One attempt for each fault that may still be pending, and one that succeeds.
      for (let attempt = 0; attempt < 3; attempt += 1) await sharing.resume();

      const storedTimes = [...server.fixTimes];
      expect(storedTimes.filter((time) => !uncertainTimes.has(time))).toEqual(recordedTimes);
      expect(storedTimes).toEqual([...storedTimes].sort());
      expect(sharing.getState()).toMatchObject({ queuedFixCount: 0, active: activeSharing });
    },
  );

  await fc.assert(property, { seed: 5, numRuns: 100 });
});
