import { InMemoryFileStorage } from '../../../test/InMemoryFileStorage';
import { openRulebook } from '../rulebooks';

const URL = 'https://api.example.org/document.pdf';

function createStorage() {
  const files = new InMemoryFileStorage();
  files.remoteFiles.set(URL, '%PDF');
  const options = { signal: new AbortController().signal, onProgress: jest.fn() };
  const open = (eventId: string, mediaId: string) =>
    openRulebook(files, { eventId, mediaId, url: URL }, options);
  return { files, open };
}

describe('openRulebook', () => {
  it('opens a saved rulebook without a download', async () => {
    const { files, open } = createStorage();
    const uri = await open('event', 'first');
    files.remoteFiles.clear();

    expect(await open('event', 'first')).toBe(uri);
  });

  it("replaces the event's earlier edition", async () => {
    const { files, open } = createStorage();
    await open('event', 'first');

    await open('event', 'second');

    expect([...files.files.keys()]).toEqual([expect.stringMatching(/second\.pdf$/)]);
  });

  it('keeps ten rulebooks', async () => {
    const { files, open } = createStorage();

    for (const id of 'abcdefghijkl') await open(`event-${id}`, `media-${id}`);

    expect(files.files.size).toBe(10);
  });
});
