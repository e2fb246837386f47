const DEFAULT_API_PORT = '8000';

/** Browser tests set the `preview.apiUrl` item, so that one export serves every test server. */
export const apiUrl =
  localStorage.getItem('preview.apiUrl') ??
  process.env.EXPO_PUBLIC_API_URL ??
  `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
