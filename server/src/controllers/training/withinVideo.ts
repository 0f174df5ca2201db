import { Refusal } from '../../core/refusal';

export function requireWithinVideo(video: { durationSec: number | null }, second: number): void {
  if (video.durationSec === null || second > video.durationSec) throw new Refusal('outside_video');
}
