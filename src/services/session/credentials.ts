import { z } from 'zod/v3';

import type { KeyValueStorage } from '../../adapters/storage';
import type { SessionRead, UserRead } from '../../api/generated/endpoints';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { parseStoredJson } from '../../utils/parseStoredJson';

const STORAGE_KEY = 'session';

// The user is kept with the tokens, so that the role is known after an offline start.
const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    role: z.enum(['spectator', 'participant', 'press', 'organizer']),
    pressApproved: z.boolean(),
    deletionRequestedAt: z.string().nullable(),
  })
  .passthrough();

const credentialsSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});

export type User = UserRead;
export type Credentials = SessionRead;

export interface CredentialStore {
  /** Rejects when the keychain is unavailable, which is not the same as having no credentials. */
  read(): Promise<Credentials | null>;
  /** Never rejects: the session goes on in memory, and the next refresh writes again. */
  write(credentials: Credentials | null): Promise<void>;
}

export function createCredentialStore(secureStorage: KeyValueStorage): CredentialStore {
  // A slow write must not restore the tokens after a later sign-out removed them.
  const enqueue = createTaskQueue();

  return {
    read: async () => parseStoredJson(await secureStorage.getItem(STORAGE_KEY), credentialsSchema),
    write: (credentials) =>
      enqueue(() =>
        credentials
          ? secureStorage.setItem(STORAGE_KEY, JSON.stringify(credentials))
          : secureStorage.removeItem(STORAGE_KEY),
      ).catch((error: unknown) => console.warn('Failed to write the session', error)),
  };
}
