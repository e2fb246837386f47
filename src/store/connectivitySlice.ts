import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState = {
  /** Whether the API answers; assumed until the first check says otherwise. */
  isOnline: true,
  /** Whether the socket is failing to reconnect while a screen follows an event. */
  isRealtimeInterrupted: false,
};

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<Partial<typeof initialState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { connectivityChanged } = connectivitySlice.actions;
