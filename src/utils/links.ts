/** Other schemes can start calls, payments or other apps, so content may not open them. */
export function isWebOrMailUrl(url: string): boolean {
  return /^(?:https?:\/\/|mailto:)\S+$/i.test(url);
}

/** Completes a typed address such as "example.org" or "press@example.org"; null if it is none. */
export function parseLinkAddress(input: string): string | null {
  const address = input.trim();
  if (isWebOrMailUrl(address)) return address;
  if (/^[^\s@/:]+@[^\s@/]+\.[^\s@/]+$/.test(address)) return `mailto:${address}`;
  if (/^[^\s@/:.]+(?:\.[^\s@/:.]+)+(?:[/?#]\S*)?$/.test(address)) return `https://${address}`;
  return null;
}

/** The web link to a screen's `path`. It opens the app, or else the server's page for it. */
export function getShareUrl(apiUrl: string, path: string): string {
  return `${apiUrl}/share/${path}`;
}
