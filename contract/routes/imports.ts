import type { Routes } from '../route';

export const importRefusals = {} as const;

export const importRoutes = {} as const satisfies Routes;
