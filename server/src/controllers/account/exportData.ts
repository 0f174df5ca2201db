import type { Context } from '../../core/context';
import { mediaUrl } from '../../core/mediaLinks';
import { listOwnFileKeys, readOwnRows, readRelatedRows } from '../../queries/account/ownData';
import { getUser } from '../../queries/users/users';
import { enforceRateLimit } from '../system/rateLimit';

const EXPORTS_BY_USER = { name: 'own-data-exports', maxHits: 20, windowSec: 60 * 60 };

/** Gives the text of a JSON file. Videos and pictures are too large for it, so it links to them. */
export async function exportOwnData(context: Context, userId: string): Promise<string> {
  await enforceRateLimit(context, EXPORTS_BY_USER, userId);
  const { db, clock } = context;
  const account = await getUser(db, userId);

  const data = {
    exportedAt: clock.now(),
    account,
    files: (await listOwnFileKeys(db, userId)).map((key) => ({ key, url: mediaUrl(context, key) })),
    ...(await readOwnRows(db, userId)),
    ...(await readRelatedRows(db, account)),
  };
  return JSON.stringify(data, null, 2);
}
