import { z } from 'zod';

export const serviceInfo = z.object({
  takesPayments: z.boolean(),
  operator: z.object({ name: z.string().nullable(), email: z.string().nullable(), address: z.string().nullable() }),
});
export type ServiceInfo = z.output<typeof serviceInfo>;

/** For routes that take one picture, in a part named `file`. */
export const PICTURE_UPLOAD = { contentType: 'multipart/form-data', maxBytes: 10 * 1024 * 1024 } as const;
