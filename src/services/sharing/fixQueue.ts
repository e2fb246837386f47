import type { DatabaseAdapter } from '../../adapters/database';
import type { AccurateReading } from './fixCadence';

export const MAX_QUEUED_FIX_COUNT = 2000;

export interface FixOwner {
  userId: string;
  eventId: string;
}

export interface QueuedFix extends AccurateReading {
  id: number;
  eventId: string;
}

export type FixQueue = ReturnType<typeof createFixQueue>;

/** One row per fix. A row is deleted only by the cap or by one of the delete methods. */
export function createFixQueue(database: DatabaseAdapter) {
  return {
    /** Resolves to the number of old fixes that were dropped to stay within the cap. */
    async enqueueFix({ userId, eventId }: FixOwner, fix: AccurateReading): Promise<number> {
      await database.execute(
        `INSERT OR IGNORE INTO queued_fixes
           (user_id, event_id, recorded_at_ms, lat, lng, accuracy_m, speed_kmh, heading)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
        [
          userId,
          eventId,
          fix.timestampMs,
          fix.lat,
          fix.lng,
          fix.accuracyM,
          fix.speedKmh,
          fix.heading,
        ],
      );
      return database.execute(
        `DELETE FROM queued_fixes WHERE id IN (
           SELECT id FROM queued_fixes WHERE user_id = ?
           ORDER BY recorded_at_ms DESC LIMIT -1 OFFSET ?)`,
        [userId, MAX_QUEUED_FIX_COUNT],
      );
    },

    /** The account's oldest fixes in time order, all of one event. */
    readBatch(userId: string, batchSize: number): Promise<QueuedFix[]> {
      return database.selectRows<QueuedFix>(
        `SELECT id, event_id AS eventId, recorded_at_ms AS timestampMs, lat, lng,
                accuracy_m AS accuracyM, speed_kmh AS speedKmh, heading
         FROM queued_fixes
         WHERE user_id = ? AND event_id = (
           SELECT event_id FROM queued_fixes WHERE user_id = ? ORDER BY recorded_at_ms LIMIT 1)
         ORDER BY recorded_at_ms LIMIT ?`,
        [userId, userId, batchSize],
      );
    },

    async deleteFixes(fixes: QueuedFix[]): Promise<void> {
      await database.execute(
        `DELETE FROM queued_fixes WHERE id IN (${fixes.map(() => '?').join(', ')})`,
        fixes.map((fix) => fix.id),
      );
    },

    async deleteAllFixes(userId: string): Promise<void> {
      await database.execute('DELETE FROM queued_fixes WHERE user_id = ?', [userId]);
    },

    async countFixes(userId: string): Promise<number> {
      const [row] = await database.selectRows<{ fixCount: number }>(
        'SELECT count(*) AS fixCount FROM queued_fixes WHERE user_id = ?',
        [userId],
      );
      return row?.fixCount ?? 0;
    },
  };
}
