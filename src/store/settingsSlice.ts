import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  units: z.enum(['metric', 'imperial']),
  isDataSaverEnabled: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

const initialState: Settings = { theme: 'system', units: 'metric', isDataSaverEnabled: false };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
