import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The ids of the requests whose response, received or not, may predate a change on the server. */
export const staleRequestsSlice = createSlice({
  name: 'staleRequests',
  initialState: [] as string[],
  reducers: {
    staleRequestsChanged: (_state, { payload }: PayloadAction<string[]>) => payload,
  },
  selectors: {
    selectIsRequestStale: (requestIds, requestId: string | undefined) =>
      requestId !== undefined && requestIds.includes(requestId),
  },
});

export const { staleRequestsChanged } = staleRequestsSlice.actions;
export const { selectIsRequestStale } = staleRequestsSlice.selectors;
