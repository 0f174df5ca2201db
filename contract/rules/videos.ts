import type { Role } from '../schemas/users';

export const MEGABYTE = 1024 * 1024;
export const MAX_VIDEO_BYTES = 200 * MEGABYTE;
export const MAX_VIDEO_SEC = 180;

const MIN_VIDEO_SEC = 0.2;

// A phone that is stopped at three minutes records a few frames more. They are cut off, not refused.
const OVERRUN_SEC = 0.5;

/** Why a video of this length, after trimming, can't be posted. Null if it can. */
export function whyLengthIsRefused(lengthSec: number): 'video_too_long' | 'video_too_short' | null {
  if (lengthSec > MAX_VIDEO_SEC + OVERRUN_SEC) return 'video_too_long';
  if (lengthSec < MIN_VIDEO_SEC) return 'video_too_short';
  return null;
}

export function mayPostVideos({ roles }: { roles: Role[] }): boolean {
  return roles.includes('teacher') || roles.includes('owner');
}
