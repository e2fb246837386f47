import { nanoid } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import type { DatabaseAdapter } from '../../adapters/database';
import type { LocationReading } from '../../adapters/location';
import { getErrorCode } from '../../api/errors';
import type { SosReport } from '../../api/generated/endpoints';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { createObservableState } from '../../utils/createObservableState';
import { createDocument } from '../database/document';
import type { HttpClient } from '../http/createHttpClient';
import type { Session } from '../session/createSession';
import { isPermanentRefusal, UPLOAD_TIMEOUT_MS } from '../sharing/fixTransport';
import {
  isFinal,
  isUndelivered,
  outgoingSosSchema,
  sosStatusSchema,
  type OutgoingSos,
} from './outgoingSos';

/** A delivered SOS is resent this often by the location task, to move it and to read its status. */
const RESEND_INTERVAL_MS = 30_000;

const receiptSchema = z.object({ status: sosStatusSchema });

interface SosDependencies {
  database: DatabaseAdapter;
  http: Pick<HttpClient, 'request'>;
  session: Pick<Session, 'subscribe'>;
  getUserId: () => Promise<string | null>;
}

export interface SosState {
  outbox: OutgoingSos[];
  /** The latest reading in this run of the app. */
  position: OutgoingSos['position'];
}

export type SosService = ReturnType<typeof createSosService>;

/**
 * The crew's SOS outbox. One idempotent request raises an SOS, moves it, cancels it and reads its
 * status, so any of them can be repeated until it is answered. A storage failure blocks none.
 */
export function createSosService({ database, http, session, getUserId }: SosDependencies) {
  const state = createObservableState<SosState>({ outbox: [], position: null });
  const document = createDocument(database, 'sosOutbox', z.array(outgoingSosSchema));
  let isLoaded = false;
  let isRefreshRequested = false;
  let lastSentAtMs = 0;

  const warnOfStorage = (error: unknown) => console.warn('Accessing the SOS outbox failed', error);

  async function load(): Promise<void> {
    if (isLoaded) return;
    const stored = (await document.read()) ?? [];
    if (!isLoaded) state.updateState({ outbox: [...stored, ...state.getState().outbox] });
    isLoaded = true;
  }

  async function save(outbox: OutgoingSos[]): Promise<void> {
    state.updateState({ outbox });
    await load()
      .then(() => document.write(state.getState().outbox))
      .catch(warnOfStorage);
  }

  function saveFields(clientId: string, changedFields: Partial<OutgoingSos>): Promise<void> {
    const { outbox } = state.getState();
    return save(
      outbox.map((sos) => (sos.clientId === clientId ? { ...sos, ...changedFields } : sos)),
    );
  }

  async function send(sos: OutgoingSos): Promise<void> {
    const { clientId, eventId, kind, raisedAt, isCancelled } = sos;
    const position = state.getState().position ?? sos.position;
    const body: SosReport = { kind, raisedAt, isCancelled, position };
    const url = `/events/${eventId}/sos/${clientId}`;
    lastSentAtMs = Date.now();
    const { data, error } = await http.request({
      url,
      method: 'PUT',
      body,
      timeout: UPLOAD_TIMEOUT_MS,
    });
    const status = isPermanentRefusal(getErrorCode(error))
      ? 'refused'
      : receiptSchema.safeParse(data).data?.status;
    await saveFields(clientId, { position, ...(status && { status }) });
  }

  const restore = () => load().catch(warnOfStorage);

  /** Sends what the server has not received, and resends what is due. It never rejects. */
  const deliver = coalesceCalls(async () => {
    await restore();
    const isResendDue =
      isRefreshRequested || Math.abs(Date.now() - lastSentAtMs) >= RESEND_INTERVAL_MS;
    const isDue = (sos: OutgoingSos) => (isResendDue ? !isFinal(sos) : isUndelivered(sos));
    isRefreshRequested = false;
    const userId = await getUserId();
    // The newest first: an earlier one in the outbox is at most a cancellation.
    for (const sos of state.getState().outbox.filter(isDue).reverse()) {
      if (sos.userId === userId) await send(sos);
    }
  });

  // An SOS must not raise an alarm days later, when its account signs in again. An expired sign-in
  // keeps it, because the crew has not chosen to leave.
  session.subscribe(async (event, { user }) => {
    if (event !== 'signedOut' && event !== 'signedIn') return;
    await restore();
    const { outbox } = state.getState();
    const ownOutbox = outbox.filter((sos) => sos.userId === user?.id);
    if (ownOutbox.length < outbox.length) await save(ownOutbox);
  });

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    /** Returns the newest SOS that has not ended. */
    findOngoing: () => state.getState().outbox.findLast((sos) => !isFinal(sos)),
    restore,
    deliver,

    /** Also resends each delivered SOS, which updates its position and reads its status. */
    refresh(): Promise<void> {
      isRefreshRequested = true;
      return deliver();
    },

    /** Takes a reading of any accuracy: a rough position is better than none. */
    updatePosition({ lat, lng, accuracyM, timestampMs }: LocationReading): void {
      const recordedAt = new Date(timestampMs).toISOString();
      state.updateState({ position: { lat, lng, accuracyM, recordedAt } });
    },

    async raise(
      fields: Pick<OutgoingSos, 'userId' | 'eventId' | 'kind' | 'notification'>,
    ): Promise<void> {
      // The crew sees and can cancel only the newest SOS, so a double tap must not raise two.
      if (state.getState().outbox.some((other) => !isFinal(other) && !other.isCancelled)) return;
      const sos: OutgoingSos = {
        ...fields,
        clientId: nanoid(),
        raisedAt: new Date().toISOString(),
        position: state.getState().position,
        isCancelled: false,
        status: 'unsent',
      };
      await save([...state.getState().outbox.filter((other) => !isFinal(other)), sos]);
      await deliver();
    },

    /** An unsent SOS is cancelled on the server too, since only its answer may have been lost. */
    async cancel(clientId: string): Promise<void> {
      await saveFields(clientId, { isCancelled: true });
      await deliver();
    },

    dismiss(clientId: string): Promise<void> {
      return save(state.getState().outbox.filter((sos) => sos.clientId !== clientId));
    },
  };
}
