import type { Routes } from '../route';

export const progressRefusals = {} as const;

export const progressRoutes = {} as const satisfies Routes;
