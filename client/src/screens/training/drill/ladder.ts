export const SPEEDS = [0.25, 0.5, 0.75, 1] as const;
export type Speed = (typeof SPEEDS)[number];

export interface Ladder {
  firstSpeed: Speed;
  passesPerSpeed: number;
}

/** The speed after so many whole passes. At the top it stays. */
export function ladderSpeed({ firstSpeed, passesPerSpeed }: Ladder, passes: number): Speed {
  return SPEEDS[SPEEDS.indexOf(firstSpeed) + Math.floor(passes / passesPerSpeed)] ?? 1;
}

/** Which pass at its speed is playing, from 1. */
export function passAtSpeed({ passesPerSpeed }: Ladder, passes: number): number {
  return (passes % passesPerSpeed) + 1;
}
