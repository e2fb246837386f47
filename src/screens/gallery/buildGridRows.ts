export const COLUMN_COUNT = 3;

interface GridPhoto {
  id: string;
  stageId: string | null;
}

export type GridRow<Photo> =
  | { type: 'heading'; key: string; stageId: string | null }
  /** A `mosaic` row shows its first photo large, beside the other two. */
  | { type: 'mosaic' | 'photos'; key: string; photos: Photo[] };

/** Splits `photos`, which are ordered by stage, into a heading and rows for each stage. */
export function buildGridRows<Photo extends GridPhoto>(photos: Photo[]): GridRow<Photo>[] {
  const photosByStage = new Map<string | null, Photo[]>();
  for (const photo of photos) {
    const stagePhotos = photosByStage.get(photo.stageId) ?? [];
    stagePhotos.push(photo);
    photosByStage.set(photo.stageId, stagePhotos);
  }

  const rows: GridRow<Photo>[] = [];
  for (const [stageId, stagePhotos] of photosByStage) {
    rows.push({ type: 'heading', key: `heading ${stageId}`, stageId });
    for (let index = 0; index < stagePhotos.length; index += COLUMN_COUNT) {
      const rowPhotos = stagePhotos.slice(index, index + COLUMN_COUNT);
      const type = index === 0 && rowPhotos.length === COLUMN_COUNT ? 'mosaic' : 'photos';
      rows.push({ type, key: `${stageId} ${index}`, photos: rowPhotos });
    }
  }
  return rows;
}
