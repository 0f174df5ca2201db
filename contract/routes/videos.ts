import type { Routes } from '../route';

export const videoRefusals = {} as const;

export const videoRoutes = {} as const satisfies Routes;
