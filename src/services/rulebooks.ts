import type { FileStorage } from '../adapters/fileStorage';
import { runWithStallTimeout } from '../utils/runWithStallTimeout';

const DIRECTORY = 'rulebooks';
const MAX_SAVED_COUNT = 10;
const STALL_TIMEOUT_MS = 30_000;

export interface Rulebook {
  eventId: string;
  /** A new edition of the rulebook is a new upload, so the id identifies the content. */
  mediaId: string;
  url: string;
}

/** Saved files are named `<epoch milliseconds>_<event id>_<media id>.pdf`, so they sort by age. */
async function findSavedPath(files: FileStorage, { mediaId }: Rulebook): Promise<string | null> {
  const name = (await files.listDirectory(DIRECTORY)).find((file) =>
    file.endsWith(`${mediaId}.pdf`),
  );
  return name ? `${DIRECTORY}/${name}` : null;
}

/** Removes interrupted downloads, the event's earlier editions and the oldest files. */
async function removeOutdatedFiles(files: FileStorage, eventId: string, currentName: string) {
  const otherNames = (await files.listDirectory(DIRECTORY)).filter((name) => name !== currentName);
  const keptNames = otherNames
    .filter((name) => name.endsWith('.pdf') && !name.includes(eventId))
    .sort()
    .slice(1 - MAX_SAVED_COUNT);
  const outdatedNames = otherNames.filter((name) => !keptNames.includes(name));
  await Promise.all(outdatedNames.map((name) => files.remove(`${DIRECTORY}/${name}`)));
}

/** Returns the local URI of `rulebook`, which is downloaded only the first time. */
export async function openRulebook(
  files: FileStorage,
  rulebook: Rulebook,
  { signal, onProgress }: { signal: AbortSignal; onProgress: (fraction: number) => void },
): Promise<string> {
  const savedPath = await findSavedPath(files, rulebook);
  if (savedPath) return files.getUri(savedPath);

  const name = `${Date.now()}_${rulebook.eventId}_${rulebook.mediaId}.pdf`;
  const path = `${DIRECTORY}/${name}`;
  await runWithStallTimeout(
    (downloadSignal, reportProgress) =>
      files.download(rulebook.url, `${path}.part`, {
        signal: downloadSignal,
        onProgress: (receivedBytes, totalBytes) => {
          reportProgress();
          onProgress(Math.max(receivedBytes / totalBytes, 0));
        },
      }),
    { timeoutMs: STALL_TIMEOUT_MS, signal },
  );
  await files.move(`${path}.part`, path);
  await removeOutdatedFiles(files, rulebook.eventId, name);
  return files.getUri(path);
}

export async function removeRulebook(files: FileStorage, rulebook: Rulebook): Promise<void> {
  const savedPath = await findSavedPath(files, rulebook);
  if (savedPath) await files.remove(savedPath);
}
