import { z } from 'zod/v3';

import type { LocationReading } from '../../adapters/location';

export const notificationSchema = z.object({ title: z.string(), body: z.string() });

const activeSharingSchema = z.object({
  userId: z.string(),
  eventId: z.string(),
  notification: notificationSchema,
});

/** What survives a restart. Android may start a new JavaScript runtime for every delivery. */
export const storedSharingSchema = z.object({
  active: activeSharingSchema.nullable(),
  lastFixAtMs: z.number().nullable(),
  lastUploadAtMs: z.number().nullable(),
  droppedFixCount: z.number(),
  stopReason: z.enum(['eventEnded', 'notCompetitor']).nullable(),
});

export type ActiveSharing = z.infer<typeof activeSharingSchema>;
export type StoredSharing = z.infer<typeof storedSharingSchema>;
export type StopReason = NonNullable<StoredSharing['stopReason']>;

export interface SharingState extends StoredSharing {
  queuedFixCount: number;
  lastReading: LocationReading | null;
  /** By the phone's clock, which may differ from the receiver's. */
  lastReadingReceivedAtMs: number | null;
  isUploadFailing: boolean;
  isClockAhead: boolean;
  isStorageFailing: boolean;
  isLocationFailing: boolean;
}

export const initialSharingState: SharingState = {
  active: null,
  lastFixAtMs: null,
  lastUploadAtMs: null,
  droppedFixCount: 0,
  stopReason: null,
  queuedFixCount: 0,
  lastReading: null,
  lastReadingReceivedAtMs: null,
  isUploadFailing: false,
  isClockAhead: false,
  isStorageFailing: false,
  isLocationFailing: false,
};
