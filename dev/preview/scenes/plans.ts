import type { Scene } from '../scene';

export const planScenes: Scene[] = [];
