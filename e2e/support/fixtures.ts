import { type BrowserContext, test as base, type Page } from '@playwright/test';

import type { UserRead } from '../../src/api/generated/endpoints';
import { createSignedInClient, type Login, logins } from './accounts';
import type { ApiClient } from './ApiClient';
import { installPreview, installSession, PREVIEW_URL } from './preview';
import { startServer, type TestServer } from './startServer';

export { expect } from '@playwright/test';

const SERVER_START_TIMEOUT_MS = 300_000;

export interface ServerOptions {
  hasDemo: boolean;
  /** Races the demo's live stage; needs `hasDemo`. */
  hasSimulator: boolean;
  /** Tests share a database. A file that sets a label of its own starts on an empty one. */
  databaseLabel: string;
}

interface WorkerFixtures {
  server: TestServer;
  /** Returns the API client of an account, which is created on first use. */
  getClient: (login: Login) => Promise<ApiClient>;
  organizer: ApiClient;
}

interface TestFixtures {
  /** Makes `page` start signed in. Call it before `page.goto`. */
  signIn: (page: Page, login: Login) => Promise<ApiClient>;
  /** Opens a second phone, signed in as `login` when given. */
  openPage: (login?: Login) => Promise<Page>;
}

export const test = base.extend<TestFixtures, ServerOptions & WorkerFixtures>({
  hasSimulator: [false, { scope: 'worker', option: true }],
  hasDemo: [false, { scope: 'worker', option: true }],
  databaseLabel: ['shared', { scope: 'worker', option: true }],

  server: [
    async ({ hasDemo, hasSimulator }, use) => {
      const server = await startServer({ hasDemo, hasSimulator });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  getClient: [
    async ({ server }, use) => {
      // The server sends only a few codes to one address.
      const clients = new Map<string, Promise<ApiClient>>();
      await use((login) => {
        const email = login in logins ? logins[login as keyof typeof logins] : login;
        const client = clients.get(email) ?? createSignedInClient(server, email);
        clients.set(email, client);
        return client;
      });
    },
    { scope: 'worker' },
  ],

  organizer: [async ({ getClient }, use) => use(await getClient('organizer')), { scope: 'worker' }],

  baseURL: PREVIEW_URL,

  context: async ({ context, server }, use, testInfo) => {
    await installPreview(context, server.apiUrl);
    context.on('weberror', (webError) => console.error(webError.error()));
    await use(context);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: server.getLog() });
    }
  },

  signIn: async ({ getClient }, use) => {
    await use(async (page, login) => {
      const client = await getClient(login);
      const user = await client.get<UserRead>('/me');
      await installSession(page.context(), { ...client.session, user });
      return client;
    });
  },

  openPage: async ({ browser, server, signIn }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (login) => {
      const context = await browser.newContext();
      contexts.push(context);
      await installPreview(context, server.apiUrl);
      const page = await context.newPage();
      if (login) await signIn(page, login);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
