import type { Routes } from '../route';

export const profileRefusals = {} as const;

export const profileRoutes = {} as const satisfies Routes;
