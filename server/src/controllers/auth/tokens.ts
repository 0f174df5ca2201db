import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { hashToken, randomToken } from '../../core/secrets';
import { inTransaction } from '../../core/transaction';
import { deleteTokens, findToken, insertToken } from '../../queries/auth/tokens';

export interface Caller {
  userId: string;
  tokenId: string;
}

export async function issueToken({ db, clock }: Context, userId: string): Promise<string> {
  const token = randomToken();
  await insertToken(db, { userId, hash: hashToken(token), createdAt: clock.now() });
  return token;
}

export async function identifyCaller({ db }: Context, authorization = ''): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  const row = token && (await findToken(db, hashToken(token)));
  if (!row) throw new Refusal('signed_out');
  return { userId: row.userId, tokenId: row.id };
}

/** Revokes one of a user's tokens, or all of them, and closes their sockets. */
export function revokeTokens(context: Context, userId: string, onlyTokenId?: string): Promise<void> {
  return inTransaction(context, async (tx) => {
    const tokenIds = await deleteTokens(tx.db, userId, onlyTokenId);
    tx.afterCommit(() => tx.live.disconnect(tokenIds));
  });
}
