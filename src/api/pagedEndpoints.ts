import { api, type NewsPage, type PhotoPage } from './generated/endpoints';

const NEWS_PAGE_SIZE = 20;
const PHOTO_PAGE_SIZE = 60;

const infiniteQueryOptions = {
  initialPageParam: 0,
  getNextPageParam: ({ nextOffset }: { nextOffset: number | null }) => nextOffset,
};

/** The code generator emits no infinite queries, so the paged lists are declared here. */
export const { useListNewsPagesInfiniteQuery, useListPhotoPagesInfiniteQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      listNewsPages: build.infiniteQuery<NewsPage, { eventId: string; isDraft: boolean }, number>({
        infiniteQueryOptions,
        query: ({ queryArg: { eventId, isDraft }, pageParam }) => ({
          url: `/events/${encodeURIComponent(eventId)}/${isDraft ? 'news-drafts' : 'news'}`,
          params: { offset: pageParam, limit: NEWS_PAGE_SIZE },
        }),
        providesTags: ['news'],
      }),
      listPhotoPages: build.infiniteQuery<PhotoPage, { eventId: string; stageId?: string }, number>(
        {
          infiniteQueryOptions,
          query: ({ queryArg: { eventId, stageId }, pageParam }) => ({
            url: `/events/${encodeURIComponent(eventId)}/photos`,
            params: { stageId, offset: pageParam, limit: PHOTO_PAGE_SIZE },
          }),
          providesTags: ['gallery', 'stages'],
        },
      ),
    }),
  });

/** An item added between two requests shifts the offsets and repeats one, which is dropped. */
export function flattenPages<Item extends { id: string }>(pages: { items: Item[] }[]): Item[] {
  return [...new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item])).values()];
}
