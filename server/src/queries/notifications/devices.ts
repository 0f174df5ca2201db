import type { Database } from '../../core/database';
import type { Row } from '../../core/tables';

/** False if the sign-in has just ended. */
export async function lockSignIn(db: Database, tokenId: string): Promise<boolean> {
  const token = await db
    .selectFrom('tokens')
    .select('id')
    .where('id', '=', tokenId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return token !== undefined;
}

export async function replaceDevice(db: Database, { tokenId, deviceToken }: Row<'pushDevices'>): Promise<void> {
  await db.deleteFrom('pushDevices').where('tokenId', '=', tokenId).execute();
  await db
    .insertInto('pushDevices')
    .values({ tokenId, deviceToken })
    .onConflict((on) => on.column('deviceToken').doUpdateSet({ tokenId }))
    .execute();
}

export async function listDeviceTokens(db: Database, userId: string): Promise<string[]> {
  const devices = await db
    .selectFrom('pushDevices')
    .innerJoin('tokens', 'tokens.id', 'pushDevices.tokenId')
    .select('deviceToken')
    .where('tokens.userId', '=', userId)
    .execute();
  return devices.map((device) => device.deviceToken);
}
