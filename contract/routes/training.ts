import type { Routes } from '../route';

export const trainingRefusals = {} as const;

export const trainingRoutes = {} as const satisfies Routes;
