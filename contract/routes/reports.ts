import type { Routes } from '../route';

export const reportRefusals = {} as const;

export const reportRoutes = {} as const satisfies Routes;
