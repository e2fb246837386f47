import type { Credentials, User } from '../src/services/session/credentials';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'noor@example.com',
    displayName: 'Noor Rahimi',
    role: 'spectator',
    pressApproved: false,
    deletionRequestedAt: null,
    ...overrides,
  };
}

export function buildCredentials(overrides: Partial<Credentials> = {}): Credentials {
  return { accessToken: 'access-1', refreshToken: 'refresh-1', user: buildUser(), ...overrides };
}
