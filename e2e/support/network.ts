import type { Page, Route } from '@playwright/test';

import { PREVIEW_URL } from './preview';

async function interceptRequests(
  page: Page,
  pathPattern: RegExp,
  handler: (route: Route) => unknown,
) {
  await page.route((url) => url.origin !== PREVIEW_URL && pathPattern.test(url.pathname), handler);
}

/** Leaves the API requests that match `pathPattern` unanswered, which shows the loading state. */
export function stallRequests(page: Page, pathPattern: RegExp): Promise<void> {
  return interceptRequests(page, pathPattern, () => undefined);
}

/** Answers the API requests that match `pathPattern` with `json`. */
export function stubRequests(
  page: Page,
  pathPattern: RegExp,
  json: unknown,
  status = 200,
): Promise<void> {
  return interceptRequests(page, pathPattern, (route) => route.fulfill({ status, json }));
}

export function failRequests(
  page: Page,
  pathPattern: RegExp,
  { status = 500, code = 'internal_error' } = {},
): Promise<void> {
  return stubRequests(page, pathPattern, { code, message: code }, status);
}

/** Switches airplane mode. `page.reload()` still works, as a cold launch without a network. */
export function setOffline(page: Page, isOffline: boolean): Promise<void> {
  return page.context().setOffline(isOffline);
}
