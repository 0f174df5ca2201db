import type { Video } from '@eightcount/contract/schemas/videos';
import { useFormat } from './format';

/** In whose name a video appears: its studio's or, without one, its creator's. */
export function authorOf({ studio, creator }: Video): { id: string; name: string; pictureUrl: string | null } {
  return studio ?? { id: creator.id, name: creator.displayName, pictureUrl: creator.avatarUrl };
}

/** A video's caption or, without one, its styles. */
export function useVideoTitle({ caption, styleIds }: Pick<Video, 'caption' | 'styleIds'>): string {
  const format = useFormat();
  return caption || styleIds.map(format.style).join(', ');
}

/** Such as 1:05. */
export function playTime(seconds: number): string {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}
