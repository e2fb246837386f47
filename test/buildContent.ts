import type { NewsItemRead, PhotoRead, StreamRead } from '../src/api/generated/endpoints';

export function buildStream(fields: Partial<StreamRead> = {}): StreamRead {
  return {
    id: 'v1',
    eventId: 'e1',
    stageId: 's1',
    title: 'Finish line',
    hlsUrl: 'http://localhost/video/main.m3u8',
    isLive: true,
    posterMediaId: null,
    posterUrl: null,
    version: 1,
    ...fields,
  };
}

/** Returns a published item. A `NewsItemRead` also serves as a `NewsItemSummary`. */
export function buildNewsItem(fields: Partial<NewsItemRead> = {}): NewsItemRead {
  return {
    id: 'n1',
    eventId: 'e1',
    title: 'Day one',
    excerpt: 'A dusty start.',
    bodyHtml: '<p>A dusty start.</p>',
    coverMediaId: null,
    coverUrl: null,
    coverThumbUrl: null,
    publishedAt: '2020-03-09T12:00:00Z',
    updatedAt: '2020-03-09T12:00:00Z',
    version: 1,
    ...fields,
  };
}

export function buildPhoto(fields: Partial<PhotoRead> = {}): PhotoRead {
  return {
    id: 'p1',
    eventId: 'e1',
    stageId: 's1',
    caption: 'Dunes at dawn',
    thumbUrl: 'http://localhost/media/m1/thumbnail.jpg',
    imageUrl: 'http://localhost/media/m1/image.jpg',
    width: 6000,
    height: 4000,
    originalFileName: 'photo-p1.jpg',
    originalSizeBytes: 12_000_000,
    version: 1,
    ...fields,
  };
}

/** Returns the only page of a list. */
export function buildPage<Item>(...items: Item[]) {
  return { items, totalCount: items.length, nextOffset: null };
}
