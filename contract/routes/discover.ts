import type { Routes } from '../route';

export const discoverRoutes = {} as const satisfies Routes;
