import { z } from 'zod/v3';

import { notificationSchema } from '../sharing/sharingState';

export const sosStatusSchema = z.enum(['open', 'acknowledged', 'closed', 'cancelled']);

export const outgoingSosSchema = z.object({
  clientId: z.string(),
  userId: z.string(),
  eventId: z.string(),
  kind: z.enum(['medical', 'mechanical']),
  raisedAt: z.string(),
  position: z
    .object({
      lat: z.number(),
      lng: z.number(),
      accuracyM: z.number().nullable(),
      recordedAt: z.string(),
    })
    .nullable(),
  /** Shown by Android while the location task runs for this SOS. */
  notification: notificationSchema,
  isCancelled: z.boolean(),
  /** The server's last answer; `unsent` until there is one. */
  status: z.enum([...sosStatusSchema.options, 'unsent', 'refused']),
});

export type OutgoingSos = z.infer<typeof outgoingSosSchema>;

export function isFinal({ status }: OutgoingSos): boolean {
  return status === 'closed' || status === 'cancelled' || status === 'refused';
}

/** Whether the server has yet to learn of the SOS or of its cancellation. */
export function isUndelivered(sos: OutgoingSos): boolean {
  return !isFinal(sos) && (sos.status === 'unsent' || sos.isCancelled);
}

/** What the crew is told. `cancelling` lasts until the server has confirmed the cancellation. */
export function getSosProgress(sos: OutgoingSos): OutgoingSos['status'] | 'cancelling' {
  return sos.isCancelled && !isFinal(sos) ? 'cancelling' : sos.status;
}
