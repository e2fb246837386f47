import { z } from 'zod/v3';

import { getErrorCode } from '../../api/errors';
import type { FixBatch, FixInput } from '../../api/generated/endpoints';
import type { HttpClient } from '../http/createHttpClient';
import type { Realtime } from '../realtime/createRealtime';
import type { QueuedFix } from './fixQueue';

/** Android ends the job of a background delivery after 15 s. */
export const UPLOAD_TIMEOUT_MS = 10_000;

/** Only this code discards data. A bare 403 or 404 may come from a proxy or a captive portal. */
export function isPermanentRefusal(code: string | undefined): boolean {
  return code === 'not_competitor';
}

const acknowledgementSchema = z.object({
  isEventLive: z.boolean(),
  refused: z.array(z.object({ reason: z.string() })),
});
const socketErrorSchema = z.object({ code: z.string() });

export type UploadResult =
  | { outcome: 'acknowledged'; isEventLive: boolean; isClockAhead: boolean }
  | { outcome: 'refused' }
  | { outcome: 'failed' };

export type SendFixes = ReturnType<typeof createFixTransport>;

function toFixInput({ lat, lng, accuracyM, speedKmh, heading, timestampMs }: QueuedFix): FixInput {
  return {
    lat,
    lng,
    accuracyM,
    speedKmh,
    heading,
    recordedAt: new Date(timestampMs).toISOString(),
  };
}

function toUploadResult(body: unknown, errorCode: string | undefined): UploadResult {
  const { data } = acknowledgementSchema.safeParse(body);
  if (!data) return { outcome: isPermanentRefusal(errorCode) ? 'refused' : 'failed' };
  const isClockAhead = data.refused.some(({ reason }) => reason === 'in_future');
  return { outcome: 'acknowledged', isEventLive: data.isEventLive, isClockAhead };
}

/** Sends by socket while it is connected, which is in the foreground only, and else by HTTP. */
export function createFixTransport(
  http: Pick<HttpClient, 'request'>,
  realtime: Pick<Realtime, 'isConnected' | 'emitWithAck' | 'reauthenticate'>,
) {
  let hasSocketFailed = false;

  async function sendBySocket(eventId: string, batch: FixBatch): Promise<UploadResult> {
    const reply = await realtime.emitWithAck('fix', { eventId, ...batch }).catch(() => null);
    const errorCode = socketErrorSchema.safeParse(reply).data?.code;
    if (errorCode === 'token_expired') void realtime.reauthenticate();
    return toUploadResult(reply, errorCode);
  }

  async function sendByHttp(eventId: string, body: FixBatch): Promise<UploadResult> {
    const url = `/events/${eventId}/fixes`;
    const response = await http.request({ url, method: 'POST', body, timeout: UPLOAD_TIMEOUT_MS });
    return toUploadResult(response.data, getErrorCode(response.error));
  }

  return async (eventId: string, fixes: QueuedFix[], batteryPercent: number | null) => {
    const batch = { fixes: fixes.map(toFixInput), batteryPercent };
    // The retry after a socket failure goes by HTTP, so a broken socket cannot block the queue.
    const isSocketUsed = realtime.isConnected() && !hasSocketFailed;
    const result = await (isSocketUsed ? sendBySocket : sendByHttp)(eventId, batch);
    hasSocketFailed = isSocketUsed && result.outcome === 'failed';
    return result;
  };
}
