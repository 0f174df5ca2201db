import type { VideoPlayerStatus, VideoSource } from 'expo-video';
import { createStore } from 'zustand/vanilla';
import { ladderSpeed, type Ladder, type Speed } from './ladder';
import { clampSec, isWithin, moveMarker, placeMarker, type Marker, type Span } from './loop';
import type { Playback } from './playback';

export interface DrillState {
  status: VideoPlayerStatus;
  positionSec: number;
  /** What the dancer asked for. It holds while the player seeks, buffers or is scrubbed. */
  isPlaying: boolean;
  speed: Speed;
  isMirrored: boolean;
  loop: Span | null;
  ladder: Ladder | null;
  /** Whole passes since the loop or the ladder was set. */
  passes: number;
  /** Real time for which the video has moved, since practice was last marked. */
  playedSec: number;
}

/** One sitting with a video. Its state is a store, so that each part of the screen redraws only for what it shows. */
export class Drill {
  readonly store = createStore<DrillState>(() => ({
    status: 'loading',
    positionSec: 0,
    isPlaying: false,
    speed: 1,
    isMirrored: false,
    loop: null,
    ladder: null,
    passes: 0,
    playedSec: 0,
  }));

  /** The span as it was when a finger came down on the timeline, for as long as it stays down. */
  private heldSpan: Span | null = null;

  constructor(
    private readonly playback: Playback,
    readonly durationSec: number,
  ) {}

  get state(): DrillState {
    return this.store.getState();
  }

  /** What repeats: the loop, or else the whole video. */
  private get span(): Span {
    return this.state.loop ?? { startSec: 0, endSec: this.durationSec };
  }

  attach(): () => void {
    return this.playback.attach({
      onPosition: (second) => this.advanceTo(second),
      onStatus: (status) => this.store.setState(status === 'error' ? { status, isPlaying: false } : { status }),
      onInterruption: () => this.pause(),
    });
  }

  exactPosition(): number {
    return clampSec(this.playback.exactPosition(), 0, this.durationSec);
  }

  play(): void {
    this.change({ isPlaying: true });
  }

  pause(): void {
    this.change({ isPlaying: false });
  }

  togglePlaying(): void {
    this.change({ isPlaying: !this.state.isPlaying });
  }

  toggleMirror(): void {
    this.store.setState({ isMirrored: !this.state.isMirrored });
  }

  /** A paused video may go anywhere, so that a marker can be set there. A playing one stays in its loop. */
  seek(second: number): void {
    this.goTo(clampSec(second, 0, this.durationSec));
    this.steerPlayer();
  }

  step(bySec: number): void {
    this.seek(this.state.positionSec + bySec);
  }

  /** Stops on one frame, and drops a loop that would lead away from it. */
  showMoment(second: number): void {
    this.pause();
    this.seek(second);
    if (!isWithin(this.span, second)) this.setLoop(null);
  }

  setSpeed(speed: Speed): void {
    this.change({ speed, ladder: null });
  }

  /** Waits at the foot of the ladder. */
  setUpLadder(ladder: Ladder): void {
    this.change({ ladder, speed: ladder.firstSpeed, passes: 0, isPlaying: false });
    this.goTo(this.span.startSec);
  }

  stopLadder(): void {
    this.change({ ladder: null });
  }

  /** A ladder begins again with each new loop. */
  setLoop(loop: Span | null): void {
    this.change({ loop, passes: 0, speed: this.speedAfter(0) });
  }

  playLoop({ startSec, endSec }: Span): void {
    this.goTo(startSec);
    this.setLoop({ startSec, endSec });
    this.play();
  }

  placeMarkerHere(marker: Marker): void {
    this.setLoop(placeMarker(this.span, marker, this.state.positionSec, this.durationSec));
  }

  /** During a drag, `bySec` counts from where the drag began. A still picture follows the marker. */
  shiftMarker(marker: Marker, bySec: number): void {
    const from = this.heldSpan ?? this.span;
    const loop = moveMarker(from, marker, from[marker] + bySec, this.durationSec);
    this.setLoop(loop);
    if (!this.isMoving) this.goTo(loop[marker]);
  }

  beginDrag(): void {
    this.heldSpan = this.span;
    this.steerPlayer();
    this.playback.setScrubbing(true);
  }

  endDrag(): void {
    this.heldSpan = null;
    this.playback.setScrubbing(false);
    // While scrubbing, iOS drops a seek to wherever the last scrub ended.
    this.seek(this.state.positionSec);
  }

  resetPlayedTime(): void {
    this.store.setState({ playedSec: 0 });
  }

  /** After an error, goes on from the same place. */
  async reload(source: VideoSource): Promise<void> {
    const { positionSec } = this.state;
    if (!(await this.playback.load(source))) return;
    this.goTo(positionSec);
    this.play();
  }

  private get isMoving(): boolean {
    return this.state.isPlaying && !this.heldSpan;
  }

  private speedAfter(passes: number): Speed {
    const { ladder, speed } = this.state;
    return ladder ? ladderSpeed(ladder, passes) : speed;
  }

  private change(changes: Partial<DrillState>): void {
    this.store.setState(changes);
    this.steerPlayer();
  }

  private steerPlayer(): void {
    if (!this.isMoving) return this.playback.pause();
    if (!isWithin(this.span, this.state.positionSec)) this.goTo(this.span.startSec);
    this.playback.play(this.state.speed);
  }

  private goTo(positionSec: number): void {
    this.store.setState({ positionSec });
    this.playback.seek(positionSec);
  }

  private advanceTo(second: number): void {
    if (!this.isMoving) return;

    const { positionSec, playedSec, speed, passes } = this.state;
    this.store.setState({ positionSec: second, playedSec: playedSec + Math.max(0, second - positionSec) / speed });
    if (second >= this.span.endSec) this.change({ passes: passes + 1, speed: this.speedAfter(passes + 1) });
  }
}
