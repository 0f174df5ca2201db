import type { Scene } from '../scene';

export const trainingScenes: Scene[] = [];
