import type { VideoPlayer, VideoPlayerStatus, VideoSource } from 'expo-video';

const FRAME_SEC = 0.03;
const NEAR_SEC = 0.5;
const MAX_STALE_REPORTS = 30;
const INTERRUPTION_MS = 1000;

export interface PlaybackListener {
  onPosition(second: number): void;
  onStatus(status: VideoPlayerStatus): void;
  /** The system stopped the video, as it does for a call. */
  onInterruption(): void;
}

/** Evens out how expo-video's player behaves on iOS and Android. */
export class Playback {
  private isWanted = false;
  private isAttached = false;
  private pendingSeek: { toSec: number; staleReports: number } | null = null;

  constructor(
    private readonly player: VideoPlayer,
    private readonly durationSec: number,
  ) {}

  /** Gives a function that stops listening. It leaves the player alone, which is released by then. */
  attach({ onPosition, onStatus, onInterruption }: PlaybackListener): () => void {
    const { player } = this;
    let stoppedTimer: ReturnType<typeof setTimeout> | undefined;

    const report = (second: number): void => {
      if (!this.isStale(second)) onPosition(second);
    };
    const checkInterruption = (): void => {
      if (this.isWanted && !player.playing && player.status === 'readyToPlay') onInterruption();
    };

    const subscriptions = [
      // `durationSec` is rounded, so only the player can say that the video is over.
      player.addListener('timeUpdate', ({ currentTime }) =>
        report(Math.min(currentTime, this.durationSec - FRAME_SEC)),
      ),
      player.addListener('statusChange', ({ status }) => onStatus(status)),
      player.addListener('playToEnd', () => {
        report(this.durationSec);
        // iOS pauses at the end, even if it has just been sent back.
        if (this.isWanted) player.play();
      }),
      // A seek also stops the player for a moment, so only a stop that lasts counts.
      player.addListener('playingChange', () => {
        clearTimeout(stoppedTimer);
        stoppedTimer = setTimeout(checkInterruption, INTERRUPTION_MS);
      }),
    ];
    this.isAttached = true;
    player.preservesPitch = true;
    player.timeUpdateEventInterval = FRAME_SEC;
    onStatus(player.status);

    return () => {
      this.isAttached = false;
      clearTimeout(stoppedTimer);
      for (const subscription of subscriptions) subscription.remove();
    };
  }

  /** Asks the player, which on Android waits for the main thread. */
  exactPosition(): number {
    return this.player.currentTime;
  }

  /** The speed is set only here, since on iOS setting it starts a paused video. */
  play(speed: number): void {
    this.isWanted = true;
    this.player.playbackRate = speed;
    this.player.play();
  }

  pause(): void {
    this.isWanted = false;
    this.player.pause();
  }

  /** Stops a frame short of the end, from where a player would not start. */
  seek(toSec: number): void {
    const { duration } = this.player;
    this.pendingSeek = { toSec, staleReports: 0 };
    this.player.currentTime = duration > 0 ? Math.min(toSec, duration - FRAME_SEC) : toSec;
  }

  /** Shows more frames while many seeks follow one another. */
  setScrubbing(scrubbingModeEnabled: boolean): void {
    this.player.scrubbingModeOptions = { scrubbingModeEnabled };
  }

  /** False if the screen was left meanwhile. */
  async load(source: VideoSource): Promise<boolean> {
    await this.player.replaceAsync(source);
    return this.isAttached;
  }

  /** Reports that were on their way before a seek still arrive after it. */
  private isStale(second: number): boolean {
    // iOS reports NaN while it has no video.
    if (!Number.isFinite(second)) return true;

    const seek = this.pendingSeek;
    if (seek && Math.abs(second - seek.toSec) > NEAR_SEC && ++seek.staleReports <= MAX_STALE_REPORTS) return true;
    this.pendingSeek = null;
    return false;
  }
}
