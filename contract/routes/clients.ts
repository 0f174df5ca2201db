import type { Routes } from '../route';

export const clientRefusals = {} as const;

export const clientRoutes = {} as const satisfies Routes;
