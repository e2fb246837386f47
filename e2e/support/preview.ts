import { randomUUID } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContext } from '@playwright/test';

import type { SessionRead } from '../../src/api/generated/endpoints';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../../dev/preview/dist');
const INDEX_PATH = path.join(EXPORT_DIRECTORY, 'index.html');

export const PREVIEW_URL = 'http://preview.localhost';

/**
 * Answers `PREVIEW_URL` from the exported files and points the app at `apiUrl`. No web server is
 * involved, so the app also launches offline, as it does on a phone.
 */
export async function installPreview(context: BrowserContext, apiUrl: string): Promise<void> {
  if (!existsSync(INDEX_PATH)) throw new Error('No exported preview: run `npm run export:preview`');

  await context.route(`${PREVIEW_URL}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    const filePath = path.join(EXPORT_DIRECTORY, decodeURIComponent(pathname));
    const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
    return route.fulfill({ path: isFile ? filePath : INDEX_PATH });
  });
  await setItemOnce(context, 'preview.apiUrl', apiUrl);
}

/** Stores `session` where the preview's keychain stand-in reads it at the next page load. */
export function installSession(context: BrowserContext, session: SessionRead): Promise<void> {
  return setItemOnce(context, 'session', JSON.stringify(session));
}

// An init script runs on every page load, and must not undo a later change by the app.
async function setItemOnce(context: BrowserContext, key: string, value: string) {
  await context.addInitScript(
    (item) => {
      if (location.origin !== item.origin || localStorage.getItem(item.marker)) return;
      localStorage.setItem(item.marker, 'done');
      localStorage.setItem(item.key, item.value);
    },
    { origin: PREVIEW_URL, key, value, marker: `e2e.${randomUUID()}` },
  );
}
