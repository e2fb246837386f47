import { findLowestRendition } from '../hlsPlaylist';

const PLAYLIST_URL = 'https://video.example.org/live/main.m3u8?token=abc';
const createPlaylist = (...lines: string[]) => ['#EXTM3U', ...lines].join('\r\n');

describe('findLowestRendition', () => {
  it('resolves the variant with the lowest bandwidth against the playlist URL', () => {
    const playlist = createPlaylist(
      '#EXT-X-STREAM-INF:AVERAGE-BANDWIDTH=1,BANDWIDTH=2000000',
      'high/index.m3u8',
      '#EXT-X-STREAM-INF:BANDWIDTH=300000,CODECS="avc1.42c01e,mp4a.40.2"',
      '../low/index.m3u8',
    );

    expect(findLowestRendition(playlist, PLAYLIST_URL)).toEqual({
      url: 'https://video.example.org/low/index.m3u8',
      hasSound: true,
    });
  });

  it('skips an audio-only variant', () => {
    const playlist = createPlaylist(
      '#EXT-X-STREAM-INF:BANDWIDTH=64000,CODECS="mp4a.40.2"',
      'audio.m3u8',
      '#EXT-X-STREAM-INF:BANDWIDTH=300000',
      'https://edge.example.org/low.m3u8',
    );

    expect(findLowestRendition(playlist, PLAYLIST_URL)?.url).toBe(
      'https://edge.example.org/low.m3u8',
    );
  });

  it('reports no sound for a variant whose audio is a separate track', () => {
    const playlist = createPlaylist(
      '#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="stereo",URI="audio.m3u8"',
      '#EXT-X-STREAM-INF:BANDWIDTH=300000,AUDIO="stereo"',
      'low.m3u8',
    );

    expect(findLowestRendition(playlist, PLAYLIST_URL)?.hasSound).toBe(false);
  });

  it('returns null for a media playlist', () => {
    const playlist = createPlaylist('#EXTINF:4,', 'segment0.m4s');

    expect(findLowestRendition(playlist, PLAYLIST_URL)).toBeNull();
  });
});
