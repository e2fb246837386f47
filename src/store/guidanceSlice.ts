import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

const openedStageSchema = z.object({ stageId: z.string(), date: z.string() });

export const guidanceSchema = z.object({ lastOpenedStage: openedStageSchema.nullable() });

export type OpenedStage = z.infer<typeof openedStageSchema>;

const initialState: z.infer<typeof guidanceSchema> = { lastOpenedStage: null };

export const guidanceSlice = createSlice({
  name: 'guidance',
  initialState,
  reducers: {
    stageOpened(state, action: PayloadAction<OpenedStage>) {
      state.lastOpenedStage = action.payload;
    },
  },
});

export const { stageOpened } = guidanceSlice.actions;
