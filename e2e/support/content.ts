import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { EventRead, MediaRead, PhotoRead } from '../../src/api/generated/endpoints';
import type { ApiClient } from './ApiClient';

export const PNG_CONTENT = readFileSync(path.resolve(__dirname, '../../assets/icon.png'));

export async function createPhoto(organizer: ApiClient, event: EventRead, caption: string) {
  const media = await organizer.upload<MediaRead>('/media', {
    name: 'a.png',
    content: PNG_CONTENT,
  });
  return organizer.post<PhotoRead>(`/events/${event.id}/photos`, { mediaId: media.id, caption });
}
