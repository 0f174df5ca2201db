import type { Routes } from '../route';

export const planRefusals = {} as const;

export const planRoutes = {} as const satisfies Routes;
