import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { createStoredListSchema } from '../utils/storedCollections';
import { signedIn, signedOut } from './sessionSlice';

/** The form's values as typed, valid or not. */
export const entryValuesSchema = z.object({
  categoryId: z.string(),
  name: z.string(),
  birthDate: z.string(),
  nationality: z.string(),
  licenceNo: z.string(),
  bloodType: z.string(),
  emergencyName: z.string(),
  emergencyPhone: z.string(),
  coDriverName: z.string(),
  team: z.string(),
  photo: z.object({ id: z.string(), url: z.string() }).nullable(),
  vehicleMake: z.string(),
  vehicleModel: z.string(),
  plate: z.string(),
  requestedNumber: z.number().nullable(),
  logisticsOptions: z.array(z.string()),
});

const draftSchema = z.object({
  eventId: z.string(),
  eventName: z.string(),
  stepIndex: z.number(),
  values: entryValuesSchema,
});

export const registrationDraftsSchema = z.object({
  ownerId: z.string().nullable(),
  drafts: createStoredListSchema(draftSchema),
});

export type EntryValues = z.infer<typeof entryValuesSchema>;
export type RegistrationDraft = z.infer<typeof draftSchema>;

const initialState: z.infer<typeof registrationDraftsSchema> = { ownerId: null, drafts: [] };

/**
 * One draft per event. Drafts hold medical data, so a deliberate sign-out or another user's sign-in
 * removes them. An expired session keeps them.
 */
export const registrationDraftsSlice = createSlice({
  name: 'registrationDrafts',
  initialState,
  reducers: {
    draftSaved: (
      { ownerId, drafts },
      { payload: { userId, draft } }: PayloadAction<{ userId: string; draft: RegistrationDraft }>,
    ) => {
      const ownDrafts = ownerId === userId ? drafts : [];
      const otherDrafts = ownDrafts.filter(({ eventId }) => eventId !== draft.eventId);
      return { ownerId: userId, drafts: [draft, ...otherDrafts] };
    },
    draftRemoved: (state, { payload: eventId }: PayloadAction<string>) => {
      state.drafts = state.drafts.filter((draft) => draft.eventId !== eventId);
    },
    allDraftsRemoved: () => initialState,
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(signedIn, (state, { payload: user }) =>
        state.ownerId === user.id ? state : initialState,
      ),
});

export const { draftSaved, draftRemoved, allDraftsRemoved } = registrationDraftsSlice.actions;
