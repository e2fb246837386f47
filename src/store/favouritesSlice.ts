import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { createStoredListSchema } from '../utils/storedCollections';

/** Bounds the persisted list. Beyond it, the oldest favourite is dropped. */
export const MAX_FAVOURITE_COUNT = 2000;

export const favouritesSchema = z.object({ competitorIds: createStoredListSchema(z.string()) });

const initialState: z.infer<typeof favouritesSchema> = { competitorIds: [] };

/** Favourites belong to the phone and not to an account, so signing out keeps them. */
export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    favouriteToggled: ({ competitorIds }, { payload: competitorId }: PayloadAction<string>) => ({
      competitorIds: competitorIds.includes(competitorId)
        ? competitorIds.filter((id) => id !== competitorId)
        : [...competitorIds, competitorId].slice(-MAX_FAVOURITE_COUNT),
    }),
  },
});

export const { favouriteToggled } = favouritesSlice.actions;
