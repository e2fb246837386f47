import Constants from 'expo-constants';

const DEFAULT_API_PORT = '8000';

/** Returns `EXPO_PUBLIC_API_URL`, or in development the API on the computer that runs Metro. */
export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');

  const metroAddress = Constants.expoConfig?.hostUri;
  if (!metroAddress) throw new Error('EXPO_PUBLIC_API_URL must be set for a release build');

  const { hostname } = new URL(`http://${metroAddress}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}
