import type { BatteryAdapter } from '../../adapters/battery';
import { coalesceCalls } from '../../utils/coalesceCalls';
import type { FixQueue, QueuedFix } from './fixQueue';
import type { SendFixes } from './fixTransport';
import type { StopReason } from './sharingState';
import type { SharingStore } from './sharingStore';

export const RETRY_INTERVAL_MS = 10_000;
const BATCH_SIZE = 200;
/** Gets through a link on which a full batch times out, and is cheap for a busy server to refuse. */
const RETRY_BATCH_SIZE = 20;
/** With no usable position there is no fix to send; an empty batch still learns of the event's end. */
const EMPTY_BATCH_INTERVAL_MS = 60_000;

interface UploaderDependencies {
  store: SharingStore;
  queue: FixQueue;
  battery: BatteryAdapter;
  sendFixes: SendFixes;
  /** Resolves to null while nobody is signed in or the keychain is unreadable. */
  getUserId: () => Promise<string | null>;
  deliverSos: () => Promise<void>;
  stopSharing: (reason: StopReason) => Promise<void>;
}

/** Uploads the queue in time order, one batch in flight, and deletes a batch once it is answered. */
export function createUploader(dependencies: UploaderDependencies) {
  const { store, queue, battery, sendFixes, getUserId, deliverSos, stopSharing } = dependencies;
  let lastAttemptAtMs = 0;

  /** Resolves to false when the batch has to be sent again. */
  async function uploadBatch(userId: string, eventId: string, fixes: QueuedFix[]) {
    const result = await sendFixes(eventId, fixes, await battery.getPercent().catch(() => null));
    store.updateState({ isUploadFailing: result.outcome === 'failed' });
    if (result.outcome === 'failed') return false;

    await queue.deleteFixes(fixes);
    store.updateState({ queuedFixCount: await queue.countFixes(userId) });
    const isActiveEvent = store.getState().active?.eventId === eventId;
    if (result.outcome === 'refused') {
      if (isActiveEvent) await stopSharing('notCompetitor');
      return true;
    }
    store.updateState({ isClockAhead: result.isClockAhead });
    await store.save({ lastUploadAtMs: Date.now() });
    if (isActiveEvent && !result.isEventLive) await stopSharing('eventEnded');
    return true;
  }

  /** Resolves to true when another batch may follow. */
  async function uploadNextBatch(): Promise<boolean> {
    lastAttemptAtMs = Date.now();
    await deliverSos();
    const userId = await getUserId();
    if (!userId) {
      store.updateState({ isUploadFailing: store.getState().active !== null });
      return false;
    }

    const batchSize = store.getState().isUploadFailing ? RETRY_BATCH_SIZE : BATCH_SIZE;
    const fixes = await queue.readBatch(userId, batchSize);
    if (fixes[0]) return uploadBatch(userId, fixes[0].eventId, fixes);

    const { active, lastUploadAtMs } = store.getState();
    const isIdle = Date.now() - (lastUploadAtMs ?? 0) >= EMPTY_BATCH_INTERVAL_MS;
    if (active?.userId === userId && isIdle) await uploadBatch(userId, active.eventId, []);
    return false;
  }

  const upload = coalesceCalls(async () => {
    try {
      await store.load();
      while (await uploadNextBatch());
    } catch (error) {
      console.warn('Uploading the fix queue failed', error);
      store.updateState({ isStorageFailing: true });
    }
  });

  return {
    upload,
    async uploadIfDue(): Promise<void> {
      if (Math.abs(Date.now() - lastAttemptAtMs) >= RETRY_INTERVAL_MS) await upload();
    },
  };
}
