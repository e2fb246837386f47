import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';

import { createEmitter } from '../../utils/createEmitter';
import type { Transport } from '../http/createTransport';
import type { Credentials, CredentialStore, User } from './credentials';

export interface SessionState {
  /** `unknown` until the keychain has been read; `expired` when the server ended the session. */
  status: 'unknown' | 'signedOut' | 'expired' | 'signedIn';
  user: User | null;
}

export type SessionEvent = 'restored' | 'signedIn' | 'userChanged' | 'expired' | 'signedOut';

export interface Session {
  getState(): SessionState;
  subscribe(listener: (event: SessionEvent, state: SessionState) => void): () => void;
  /** Reads the keychain once. After a read error the status stays `unknown` and a call retries. */
  restore(): Promise<void>;
  getAccessToken(): Promise<string | null>;
  /**
   * Returns the successor of `rejectedToken`, or null when there is no session any more.
   * Parallel calls share one request. Throws `TokenRefreshError` on a network or server error.
   */
  refreshAccessToken(rejectedToken: string): Promise<string | null>;
  signIn(credentials: Credentials): Promise<void>;
  updateUser(user: User): Promise<void>;
  signOut(): Promise<void>;
}

/** The refresh failed without a verdict on the refresh token, so the session continues. */
export class TokenRefreshError extends Error {
  readonly requestError: FetchBaseQueryError;

  constructor(requestError: FetchBaseQueryError) {
    super(`POST /auth/refresh failed with status ${requestError.status}`);
    this.requestError = requestError;
  }
}

export function createSession(credentialStore: CredentialStore, transport: Transport): Session {
  const changes = createEmitter<[SessionEvent, SessionState]>();
  let state: SessionState = { status: 'unknown', user: null };
  let credentials: Credentials | null = null;
  let pendingRefresh: Promise<void> | null = null;

  function setCredentials(nextCredentials: Credentials | null, event: SessionEvent) {
    credentials = nextCredentials;
    state = credentials
      ? { status: 'signedIn', user: credentials.user }
      : { status: event === 'expired' ? 'expired' : 'signedOut', user: null };
    changes.emit(event, state);
  }

  function saveCredentials(nextCredentials: Credentials | null, event: SessionEvent) {
    const write = credentialStore.write(nextCredentials);
    setCredentials(nextCredentials, event);
    return write;
  }

  async function restore() {
    if (state.status !== 'unknown') return;
    try {
      const storedCredentials = await credentialStore.read();
      // A sign-in or a parallel read may have finished first.
      if (state.status === 'unknown') setCredentials(storedCredentials, 'restored');
    } catch (error) {
      console.warn('Failed to read the session', error);
    }
  }

  async function rotateTokens(refreshToken: string) {
    const { data, error } = await transport<Credentials>({
      url: '/auth/refresh',
      method: 'POST',
      body: { refreshToken },
    });
    // The response belongs to a session that ended while the request was in flight.
    if (credentials?.refreshToken !== refreshToken) return;

    if (!error) await saveCredentials(data, 'userChanged');
    else if (error.status === 401) await saveCredentials(null, 'expired');
    else throw new TokenRefreshError(error);
  }

  async function refreshAccessToken(rejectedToken: string) {
    if (credentials?.accessToken === rejectedToken) {
      const refresh = (pendingRefresh ??= rotateTokens(credentials.refreshToken));
      await refresh.finally(() => {
        if (pendingRefresh === refresh) pendingRefresh = null;
      });
    }
    return credentials?.accessToken ?? null;
  }

  async function signOut() {
    const refreshToken = credentials?.refreshToken;
    // Not awaited, because signing out must also work offline.
    if (refreshToken)
      void transport({ url: '/auth/sign-out', method: 'POST', body: { refreshToken } });
    await saveCredentials(null, 'signedOut');
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    restore,
    async getAccessToken() {
      await restore();
      return credentials?.accessToken ?? null;
    },
    refreshAccessToken,
    signIn(nextCredentials) {
      // A link can open the sign-in screen during a session, whose data must not reach the next user.
      if (credentials && credentials.user.id !== nextCredentials.user.id) void signOut();
      pendingRefresh = null;
      return saveCredentials(nextCredentials, 'signedIn');
    },
    async updateUser(user) {
      if (credentials?.user.id !== user.id) return;
      await saveCredentials({ ...credentials, user }, 'userChanged');
    },
    signOut,
  };
}
