import type { Scene } from '../scene';

export const videoScenes: Scene[] = [];
