import Constants from 'expo-constants';

import { getApiUrl } from '../getApiUrl';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  delete process.env.EXPO_PUBLIC_API_PORT;
  Constants.expoConfig!.hostUri = '192.168.1.20:8081';
});

it('prefers the configured address', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';

  expect(getApiUrl()).toBe('https://api.example.com');
});

it('uses the computer that runs Metro in development', () => {
  expect(getApiUrl()).toBe('http://192.168.1.20:8000');
});

it('names the missing setting in a release build', () => {
  Constants.expoConfig!.hostUri = undefined;

  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
});
