import { randomUUID } from 'node:crypto';

import type { SessionRead } from '../../src/api/generated/endpoints';
import { ApiClient } from './ApiClient';
import { readSignInCode } from './mail';
import type { TestServer } from './startServer';

/** The organizer exists on every test server; the others have their role in the demo data only. */
export const logins = {
  organizer: 'organizer@example.com',
  participant: 'crew@example.com',
  press: 'press@example.com',
  spectator: 'spectator@example.com',
};

/** A role, or the e-mail address of any account. */
export type Login = keyof typeof logins | `${string}@${string}`;

export function createEmail(): `${string}@${string}` {
  return `crew-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in through the API, with the code from the mail. */
export async function createSignedInClient(server: TestServer, email: string): Promise<ApiClient> {
  const anonymousClient = new ApiClient(server.apiUrl, null);
  await anonymousClient.post('/auth/request', { email });
  const code = await readSignInCode(server, email);
  const session = await anonymousClient.post<SessionRead>('/auth/verify', { email, code });
  return new ApiClient(server.apiUrl, session);
}
