export interface Rendition {
  url: string;
  /** False when the playlist delivers this rendition's sound as a separate track. */
  hasSound: boolean;
}

const VARIANT_PATTERN = /^#EXT-X-STREAM-INF:(.*)\r?\n(?:\s*#.*\r?\n)*\s*([^#\s].*)/gm;
const AUDIO_ONLY_CODECS_PATTERN = /CODECS="(?:(?:mp4a|ac-3|ec-3|opus|flac)[^,"]*,? ?)+"/i;
const SEPARATE_AUDIO_PATTERN = /^#EXT-X-MEDIA:(?=.*TYPE=AUDIO)(?=.*URI=)/m;

/** Returns the video rendition with the lowest bandwidth, or null if `playlist` lists none. */
export function findLowestRendition(playlist: string, playlistUrl: string): Rendition | null {
  const [lowestVariant] = Array.from(playlist.matchAll(VARIANT_PATTERN))
    .map(([, attributes = '', uri = '']) => ({
      attributes,
      uri: uri.trim(),
      bandwidth: Number(/(?:^|,)BANDWIDTH=(\d+)/.exec(attributes)?.[1] ?? Number.MAX_SAFE_INTEGER),
    }))
    .filter(({ attributes }) => !AUDIO_ONLY_CODECS_PATTERN.test(attributes))
    .sort((first, second) => first.bandwidth - second.bandwidth);
  if (!lowestVariant) return null;
  const hasSeparateAudio =
    /(?:^|,)AUDIO=/.test(lowestVariant.attributes) && SEPARATE_AUDIO_PATTERN.test(playlist);
  return { url: new URL(lowestVariant.uri, playlistUrl).href, hasSound: !hasSeparateAudio };
}
