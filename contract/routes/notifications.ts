import type { Routes } from '../route';

export const notificationRoutes = {} as const satisfies Routes;
