import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SessionState } from '../services/session/createSession';
import type { User } from '../services/session/credentials';

const initialState: SessionState = { status: 'unknown', user: null };

/** A copy of the session service's state, without the tokens. Only `syncSession` dispatches it. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionUpdated: (_state, { payload }: PayloadAction<SessionState>) => payload,
    signedIn: (_state, { payload }: PayloadAction<User>): SessionState => ({
      status: 'signedIn',
      user: payload,
    }),
    signedOut: (): SessionState => ({ status: 'signedOut', user: null }),
    sessionExpired: (): SessionState => ({ status: 'expired', user: null }),
  },
});

export const { sessionUpdated, signedIn, signedOut, sessionExpired } = sessionSlice.actions;
