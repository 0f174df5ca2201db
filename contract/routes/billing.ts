import type { Routes } from '../route';

export const billingRefusals = {} as const;

export const billingRoutes = {} as const satisfies Routes;
