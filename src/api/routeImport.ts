import { api } from './generated/endpoints';

// The server gives a large GPX file up to 90 s, far longer than an ordinary request may take.
const IMPORT_TIMEOUT_MS = 100_000;

export const { usePreviewRouteMutation, useReplaceRouteMutation } = api.enhanceEndpoints({
  endpoints: {
    previewRoute: {
      query: ({ routeSource }) => ({
        url: '/routes/preview',
        method: 'POST',
        body: routeSource,
        timeout: IMPORT_TIMEOUT_MS,
      }),
    },
    replaceRoute: {
      query: ({ stageId, routeReplacement }) => ({
        url: `/stages/${stageId}/route`,
        method: 'PUT',
        body: routeReplacement,
        timeout: IMPORT_TIMEOUT_MS,
      }),
    },
  },
});
