import type { LocationReading } from '../../adapters/location';
import type { Adapters } from '../../adapters/types';
import { createTaskQueue } from '../../utils/createTaskQueue';
import type { Session } from '../session/createSession';
import type { SosService } from '../sos/sosService';
import { isAccurate, isFixDue } from './fixCadence';
import { createFixQueue, type FixOwner } from './fixQueue';
import type { SendFixes } from './fixTransport';
import { createLocationSource } from './locationSource';
import {
  type ActiveSharing,
  initialSharingState,
  type StopReason,
  type StoredSharing,
} from './sharingState';
import { createSharingStore } from './sharingStore';
import { createUploader } from './uploader';

interface SharingDependencies extends Pick<Adapters, 'battery' | 'database' | 'location'> {
  session: Pick<Session, 'subscribe'>;
  sos: SosService;
  sendFixes: SendFixes;
  getUserId: () => Promise<string | null>;
}

/**
 * Records fixes and hands them to the uploader. Recording needs only SQLite: it goes on without
 * the network, the keychain or a valid sign-in.
 */
export function createSharingService(dependencies: SharingDependencies) {
  const { battery, database, location, session, sos, sendFixes, getUserId } = dependencies;
  const store = createSharingStore(database);
  const queue = createFixQueue(database);
  const source = createLocationSource(location, (reading) => void handleReadings([reading]));
  const uploader = createUploader({
    store,
    queue,
    battery,
    sendFixes,
    getUserId,
    deliverSos: sos.deliver,
    stopSharing: stop,
  });
  // Background deliveries overlap each other and the toggle. Uploads run outside this queue.
  const runInOrder = createTaskQueue();

  /** Resolves to undefined, and raises the storage warning, when `task` fails. */
  function runWithStore<Result>(task: () => Promise<Result>): Promise<Result | undefined> {
    return runInOrder(() => store.load().then(task)).catch((error: unknown) => {
      console.warn('Accessing the sharing database failed', error);
      store.updateState({ isStorageFailing: true });
      return undefined;
    });
  }

  /** An SOS needs the location task too: nothing else keeps the app running on a locked phone. */
  async function synchronizeSource(): Promise<void> {
    await sos.restore();
    const ongoingSos = sos.findOngoing();
    const notification = (store.getState().active ?? ongoingSos)?.notification;
    const isEmergency = ongoingSos !== undefined;
    try {
      await (notification ? source.start(notification, { isEmergency }) : source.stop());
      store.updateState({ isLocationFailing: false });
    } catch (error) {
      console.warn('Changing the location updates failed', error);
      store.updateState({ isLocationFailing: true });
    }
  }

  async function saveAndSynchronize(changedFields: Partial<StoredSharing>) {
    try {
      await store.save(changedFields);
    } finally {
      await synchronizeSource();
    }
  }

  /** Resolves to true when one of `readings`, which are in time order, became a fix. */
  async function recordReadings(owner: FixOwner, readings: LocationReading[]): Promise<boolean> {
    const lastReading = readings.at(-1);
    if (!lastReading) return false;
    store.updateState({ lastReading, lastReadingReceivedAtMs: Date.now() });

    let { lastFixAtMs, droppedFixCount } = store.getState();
    for (const reading of readings) {
      if (!isAccurate(reading) || !isFixDue(reading, lastFixAtMs)) continue;
      droppedFixCount += await queue.enqueueFix(owner, reading);
      lastFixAtMs = reading.timestampMs;
    }
    if (lastFixAtMs === store.getState().lastFixAtMs) return false;

    await store.save({ lastFixAtMs, droppedFixCount });
    const queuedFixCount = await queue.countFixes(owner.userId);
    store.updateState({ queuedFixCount, isStorageFailing: false });
    return true;
  }

  /** The body of the location task. It never rejects, and resolves once the upload has ended. */
  async function handleReadings(readings: LocationReading[]): Promise<void> {
    const sortedReadings = [...readings].sort(
      (first, second) => first.timestampMs - second.timestampMs,
    );
    const lastReading = sortedReadings.at(-1);
    if (lastReading) sos.updatePosition(lastReading);

    const hasNewFix = await runWithStore(async () => {
      const { active } = store.getState();
      if (active) return recordReadings(active, sortedReadings);
      if (!sos.findOngoing()) await synchronizeSource();
      return false;
    });
    await (hasNewFix ? uploader.upload() : uploader.uploadIfDue());
  }

  async function stop(stopReason: StopReason | null = null): Promise<void> {
    await runWithStore(() => saveAndSynchronize({ active: null, stopReason }));
  }

  /** Restarts location updates to match the stored state and the permissions. Foreground only. */
  async function resume(): Promise<void> {
    const signedInUserId = await getUserId();
    await runWithStore(async () => {
      const sharingUserId = store.getState().active?.userId;
      const userId = signedInUserId ?? sharingUserId;
      if (sharingUserId && sharingUserId !== userId) await store.save({ active: null });
      await synchronizeSource();
      store.updateState({ queuedFixCount: userId ? await queue.countFixes(userId) : 0 });
    });
    await uploader.upload();
  }

  let wasSosOngoing = false;
  sos.subscribe(() => {
    const isSosOngoing = sos.findOngoing() !== undefined;
    if (isSosOngoing !== wasSosOngoing) void runWithStore(synchronizeSource);
    wasSosOngoing = isSosOngoing;
  });

  // An expired sign-in stops nothing: the fixes wait until the same account signs in again.
  session.subscribe((event) => {
    if (event !== 'signedOut') return;
    void runWithStore(() => {
      store.updateState(initialSharingState);
      return saveAndSynchronize({});
    });
  });

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    handleReadings,
    upload: uploader.upload,
    resume,
    stop,

    async start(active: ActiveSharing): Promise<void> {
      await runWithStore(() =>
        saveAndSynchronize({ active, lastFixAtMs: null, lastUploadAtMs: null, stopReason: null }),
      );
    },

    async discardQueuedFixes(userId: string): Promise<void> {
      await runWithStore(async () => {
        await queue.deleteAllFixes(userId);
        store.updateState({ queuedFixCount: 0 });
      });
    },

    async dismissNotice(notice: 'droppedFixes' | 'stopReason'): Promise<void> {
      await runWithStore(() =>
        store.save(notice === 'droppedFixes' ? { droppedFixCount: 0 } : { stopReason: null }),
      );
    },
  };
}
