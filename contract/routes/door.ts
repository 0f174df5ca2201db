import type { Routes } from '../route';

export const doorRefusals = {} as const;

export const doorRoutes = {} as const satisfies Routes;
