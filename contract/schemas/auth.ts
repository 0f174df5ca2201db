import { z } from 'zod';
import { email } from './common';
import { language, user } from './users';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MIN = 10;
export const CODE_RESEND_AFTER_SEC = 30;

export const codeRequest = z.object({ email, language: language.default('en') });
export type CodeRequest = z.output<typeof codeRequest>;

export const codeAttempt = z.object({
  email,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .length(CODE_LENGTH)
    .regex(/^\d+$/),
});
export type CodeAttempt = z.output<typeof codeAttempt>;

export const signIn = z.object({ token: z.string(), user });
export type SignIn = z.output<typeof signIn>;
