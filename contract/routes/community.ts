import type { Routes } from '../route';

export const communityRefusals = {} as const;

export const communityRoutes = {} as const satisfies Routes;
