export type VideoStatus = 'loading' | 'ready' | 'ended' | 'error';

/** Plays one HLS playlist and fills its parent. It draws no controls. */
export interface VideoSurfaceProps {
  url: string;
  isPaused: boolean;
  isMuted: boolean;
  onStatusChange: (status: VideoStatus) => void;
  /** Called about once a second, also while the position does not advance. */
  onPositionUpdate: (positionSeconds: number) => void;
}
