import { randomInt } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MIN,
  CODE_RESEND_AFTER_SEC,
  type CodeAttempt,
  type CodeRequest,
  type SignIn,
} from '@eightcount/contract/schemas/auth';
import { differenceInSeconds, subHours, subMinutes } from 'date-fns';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { isSameSecret, keyedHash } from '../../core/secrets';
import { inTransaction } from '../../core/transaction';
import { signInMail } from '../../mail/signInMail';
import { AddressRejected } from '../../ports/mail';
import { deleteCodesBefore, deleteUntriedCode, insertCode, listCodesSince, updateCode } from '../../queries/auth/codes';
import { lockName } from '../../queries/system/locks';
import { findOrInsertUser } from '../../queries/users/users';
import { enforceRateLimit } from '../system/rateLimit';
import { presentUser } from '../users/present';
import { issueToken } from './tokens';

const MAX_CODES_AN_HOUR = 10;
const MAX_WRONG_TRIES = 5;

// Room for 100 people who sign in within a minute on one studio's Wi-Fi, typos included.
const CODES_BY_IP = { name: 'codes-by-ip', maxHits: 200, windowSec: 60 };
const TRIES_BY_IP = { name: 'tries-by-ip', maxHits: 400, windowSec: 60 };

const hashEmail = ({ settings }: Context, email: string): string => keyedHash(settings.APP_SECRET, 'email', email);
const hashCode = ({ settings }: Context, { email, code }: CodeAttempt): string =>
  keyedHash(settings.APP_SECRET, 'code', `${email}:${code}`);

function recordCode(context: Context, { email, language }: CodeRequest, code: string): Promise<{ id: string }> {
  const emailHash = hashEmail(context, email);

  return inTransaction(context, async ({ db, clock }) => {
    await lockName(db, emailHash);
    const now = clock.now();
    const recent = await listCodesSince(db, emailHash, subHours(now, 1));
    const waitSec = recent[0] ? CODE_RESEND_AFTER_SEC - differenceInSeconds(now, recent[0].createdAt) : 0;
    if (waitSec > 0) throw new Refusal('code_too_soon', { seconds: waitSec });
    if (recent.length >= MAX_CODES_AN_HOUR) throw new Refusal('code_limit_reached');

    return insertCode(db, { emailHash, codeHash: hashCode(context, { email, code }), language, createdAt: now });
  });
}

export async function requestCode(context: Context, request: CodeRequest, ip: string): Promise<void> {
  await enforceRateLimit(context, CODES_BY_IP, ip);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const { id } = await recordCode(context, request, code);

  // Sent now and not by a job, since a job would have to store the code in the clear.
  try {
    await context.mail.send(signInMail(request, code));
  } catch (err) {
    context.log.warn({ err }, 'sign-in mail not sent');
    await deleteUntriedCode(context.db, id);
    throw err instanceof AddressRejected
      ? new Refusal('invalid_input', { field: 'email' })
      : new Refusal('mail_unavailable');
  }
}

export async function verifyCode(context: Context, attempt: CodeAttempt, ip: string): Promise<SignIn> {
  await enforceRateLimit(context, TRIES_BY_IP, ip);
  const emailHash = hashEmail(context, attempt.email);

  const signIn = await inTransaction(context, async (tx) => {
    await lockName(tx.db, emailHash);
    const now = tx.clock.now();
    const [newest] = await listCodesSince(tx.db, emailHash, subMinutes(now, CODE_LIFETIME_MIN));
    if (!newest || newest.isUsed || newest.wrongTries >= MAX_WRONG_TRIES) throw new Refusal('code_expired');

    if (!isSameSecret(newest.codeHash, hashCode(tx, attempt))) {
      // Throwing here would roll the count back.
      await updateCode(tx.db, newest.id, { wrongTries: newest.wrongTries + 1 });
      return null;
    }

    await updateCode(tx.db, newest.id, { isUsed: true });
    const user = await findOrInsertUser(tx.db, { email: attempt.email, language: newest.language, createdAt: now });
    return { token: await issueToken(tx, user.id), user: presentUser(tx, user) };
  });

  if (!signIn) throw new Refusal('code_wrong');
  return signIn;
}

export async function forgetOldCodes({ db, clock }: Context): Promise<void> {
  await deleteCodesBefore(db, subHours(clock.now(), 1));
}
