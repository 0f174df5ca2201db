// expo-video as its iOS and Android source behaves, quirks included. Time passes only in `playFor`.
import { useReleasingSharedObject } from 'expo-modules-core';
import { useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';

const STEP_SEC = 0.01;
const isIos = () => Platform.OS === 'ios';
const toMilliseconds = (seconds: number) => Math.round(seconds * 1000) / 1000;

const players = new Set<FakePlayer>();

class FakePlayer {
  loop = false;
  muted = false;
  preservesPitch = isIos();
  keepScreenOnWhilePlaying = true;
  timeUpdateEventInterval = 0;
  status = 'idle';
  playing = false;

  /** For tests: what it plays, and each position that the app has asked for. */
  uri = null;
  seeks = [];
  /** No file is read, so a test that plays to the end sets the length. */
  duration = 180;

  private listeners = new Set();
  private position = 0;
  private rate = 1;
  private playsWhenReady = false;
  private sinceTimeUpdate = 0;
  private lateReport = null;

  constructor(source) {
    players.add(this);
    void this.replaceAsync(source);
  }

  get currentTime() {
    this.requireAlive();
    return this.position;
  }

  set currentTime(seconds) {
    this.requireAlive();
    this.seeks.push(seconds);
    // Events cross from another thread, so one with the old position may still arrive.
    if (this.playing) this.lateReport = this.position;
    this.position = Math.min(Math.max(seconds, 0), this.duration);
    // Android goes on by itself when it is sent back from the end.
    if (this.status === 'idle' && this.uri && this.position < this.duration) this.setStatus('readyToPlay');
  }

  get playbackRate() {
    return this.rate;
  }

  set playbackRate(rate) {
    this.requireAlive();
    this.rate = rate;
    // To AVPlayer, any rate but 0 means play.
    if (isIos()) this.play();
  }

  play() {
    this.requireAlive();
    this.playsWhenReady = true;
    this.updatePlaying();
  }

  pause() {
    this.requireAlive();
    this.playsWhenReady = false;
    this.updatePlaying();
  }

  replay() {
    this.currentTime = 0;
    this.play();
  }

  async replaceAsync(source) {
    this.requireAlive();
    this.uri = typeof source === 'string' ? source : (source?.uri ?? null);
    this.position = 0;
    this.setStatus(this.uri ? 'loading' : 'idle');

    await new Promise((loaded) => setTimeout(loaded, 20));
    if (this.status !== 'loading') return;
    this.emit('sourceLoad', { videoSource: source, duration: this.duration });
    this.setStatus('readyToPlay');
  }

  addListener(name, listener) {
    const entry = { name, listener };
    this.listeners.add(entry);
    return { remove: () => void this.listeners.delete(entry) };
  }

  release() {
    players.delete(this);
    this.listeners.clear();
  }

  /** For tests: the stream breaks. */
  fail() {
    this.setStatus('error', { message: 'The network connection was lost' });
  }

  step() {
    if (this.playing) this.position = Math.min(this.position + STEP_SEC * this.rate, this.duration);
    if (this.playing && this.position === this.duration) return this.reachEnd();

    // iOS counts the interval in the video's time. Android counts it in real time, also while paused.
    if (!isIos()) this.sinceTimeUpdate += STEP_SEC;
    else if (this.playing) this.sinceTimeUpdate += STEP_SEC * this.rate;

    if (this.timeUpdateEventInterval > 0 && toMilliseconds(this.sinceTimeUpdate) >= this.timeUpdateEventInterval) {
      const reported = this.lateReport ?? this.position;
      this.sinceTimeUpdate = 0;
      this.lateReport = null;
      this.emit('timeUpdate', { currentTime: toMilliseconds(reported) });
    }
  }

  private reachEnd() {
    if (this.loop) this.position = 0;
    else if (isIos()) this.pause();
    else this.setStatus('idle');
    this.emit('playToEnd');
  }

  private setStatus(status, error?) {
    const oldStatus = this.status;
    this.status = status;
    if (status !== oldStatus) this.emit('statusChange', { status, oldStatus, error });
    this.updatePlaying();
  }

  private updatePlaying() {
    const oldIsPlaying = this.playing;
    this.playing = this.playsWhenReady && this.status === 'readyToPlay';
    if (this.playing !== oldIsPlaying) this.emit('playingChange', { isPlaying: this.playing, oldIsPlaying });
  }

  private emit(name, payload?) {
    for (const entry of [...this.listeners]) if (entry.name === name) entry.listener(payload);
  }

  private requireAlive() {
    if (!players.has(this)) throw new Error('Cannot use a shared object that was already released');
  }
}

export const createVideoPlayer = (source) => new FakePlayer(source);

export function useVideoPlayer(source, setup?) {
  return useReleasingSharedObject(() => {
    const player = createVideoPlayer(source);
    setup?.(player);
    return player;
  }, [JSON.stringify(source)]);
}

export function VideoView({ player, onFirstFrameRender, ...props }) {
  const showFirstFrame = useEffectEvent(() => onFirstFrameRender?.());
  useEffect(() => {
    if (player?.status === 'readyToPlay') showFirstFrame();
    return player?.addListener('sourceLoad', () => showFirstFrame()).remove;
  }, [player]);

  return <View testID="video" {...props} />;
}

/** The players that hold a decoder, oldest first. */
export const livePlayers = () => [...players];

/** Lets so many seconds of real time pass for every player. Call it inside `act`. */
export function playFor(seconds: number) {
  for (let steps = Math.round(seconds / STEP_SEC); steps > 0; steps--) {
    for (const player of players) player.step();
  }
}
