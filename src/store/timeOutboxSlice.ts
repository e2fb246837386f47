import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { createStoredListSchema } from '../utils/storedCollections';

const entrySchema = z.object({
  id: z.string(),
  /** Only this account sends the entry, so that the change log names its real author. */
  userId: z.string(),
  stageId: z.string(),
  competitorId: z.string(),
  status: z.enum(['finished', 'dnf', 'dns', 'dsq']),
  timeMs: z.number().nullable(),
  /** The version of the stage time that the official saw; 0 if there was none. */
  version: z.number(),
  /** Set once the server has refused the entry, which then waits for the official's decision. */
  errorCode: z.string().optional(),
});

export const timeOutboxSchema = z.object({ entries: createStoredListSchema(entrySchema) });

export type OutboxEntry = z.infer<typeof entrySchema>;

const initialState: z.infer<typeof timeOutboxSchema> = { entries: [] };

function isSameTarget(first: OutboxEntry, second: OutboxEntry): boolean {
  return (
    first.userId === second.userId &&
    first.stageId === second.stageId &&
    first.competitorId === second.competitorId
  );
}

/** Stage times that the server has not accepted yet, oldest first. They survive a sign-out. */
export const timeOutboxSlice = createSlice({
  name: 'timeOutbox',
  initialState,
  reducers: {
    timeQueued: {
      prepare: (entry: Omit<OutboxEntry, 'id' | 'errorCode'>) => ({
        payload: { ...entry, id: nanoid(), errorCode: undefined },
      }),
      reducer(state, { payload }: PayloadAction<OutboxEntry>) {
        state.entries = state.entries.filter((entry) => !isSameTarget(entry, payload));
        state.entries.push(payload);
      },
    },
    timeAccepted(state, { payload }: PayloadAction<{ sent: OutboxEntry; version: number }>) {
      state.entries = state.entries.filter(({ id }) => id !== payload.sent.id);
      // A correction typed while `sent` was in flight must not conflict with it.
      const correction = state.entries.find((entry) => isSameTarget(entry, payload.sent));
      if (correction?.version === payload.sent.version) correction.version = payload.version;
    },
    timeRefused(state, { payload }: PayloadAction<{ id: string; errorCode: string }>) {
      const entry = state.entries.find(({ id }) => id === payload.id);
      if (entry) entry.errorCode = payload.errorCode;
    },
    timeDiscarded(state, { payload }: PayloadAction<string>) {
      state.entries = state.entries.filter(({ id }) => id !== payload);
    },
  },
});

export const { timeQueued, timeAccepted, timeRefused, timeDiscarded } = timeOutboxSlice.actions;
