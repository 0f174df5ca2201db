import type { Scene } from '../scene';

export const bookingScenes: Scene[] = [];
