import type { Context } from './context';
import { remembered } from './remembered';
import { isSameSecret, keyedHash } from './secrets';

const HALF_DAY_SEC = 12 * 60 * 60;

// Everyone's feed names the same few files.
const signerWith = remembered((secret) => remembered((link) => keyedHash(secret, 'media', link)));

function signatureOf({ settings }: Context, key: string, expires: number): string {
  return signerWith(settings.APP_SECRET)(`${key}:${expires}`);
}

/** Phones cache by the whole URL, so a link stays the same for half a day, and works for another half. */
export function mediaUrl(context: Context, key: string): string;
export function mediaUrl(context: Context, key: string | null): string | null;
export function mediaUrl(context: Context, key: string | null): string | null {
  if (key === null) return null;

  const period = Math.floor(context.clock.now().getTime() / 1000 / HALF_DAY_SEC);
  const expires = (period + 2) * HALF_DAY_SEC;
  return `${context.settings.PUBLIC_URL}/media/${key}?expires=${expires}&signature=${signatureOf(context, key, expires)}`;
}

export interface MediaLink {
  key: string;
  expires: number;
  signature: string;
}

export function isValidMediaLink(context: Context, { key, expires, signature }: MediaLink): boolean {
  return expires * 1000 > context.clock.now().getTime() && isSameSecret(signature, signatureOf(context, key, expires));
}
