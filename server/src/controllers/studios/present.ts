import type { Studio, StudioSummary } from '@eightcount/contract/schemas/studios';
import type { Context } from '../../core/context';
import { mediaUrl } from '../../core/mediaLinks';
import { utcOffsetMin } from '../../core/time';
import type { StudioRow } from '../../queries/studios/studios';

export function presentStudioSummary(
  context: Context,
  {
    id,
    name,
    pictureKey,
    address,
    lat,
    lng,
  }: Pick<StudioRow, 'id' | 'name' | 'pictureKey' | 'address' | 'lat' | 'lng'>,
): StudioSummary {
  return { id, name, pictureUrl: mediaUrl(context, pictureKey), address, lat, lng };
}

export function presentStudio(context: Context, row: StudioRow): Studio {
  return {
    ...presentStudioSummary(context, row),
    ownerId: row.ownerId,
    bio: row.bio,
    timezone: row.timezone,
    utcOffsetMin: utcOffsetMin(row.timezone, context.clock.now()),
    currency: row.currency,
    cancelWindowHours: row.cancelWindowHours,
    createdAt: row.createdAt.toISOString(),
  };
}
