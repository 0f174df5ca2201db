import type { Person, User } from '@eightcount/contract/schemas/users';
import type { Context } from '../../core/context';
import { mediaUrl } from '../../core/mediaLinks';
import type { UserRow } from '../../queries/users/users';
import { isModerator } from '../auth/access';

export function presentPerson(context: Context, row: Pick<UserRow, 'id' | 'displayName' | 'avatarKey'>): Person {
  return { id: row.id, displayName: row.displayName, avatarUrl: mediaUrl(context, row.avatarKey) };
}

export function presentUser(context: Context, row: UserRow): User {
  const { bio, city, lat, lng, favStyles, roles, language, timezone, units } = row;
  return {
    ...presentPerson(context, row),
    email: row.email ?? '',
    bio,
    city,
    lat,
    lng,
    favStyles,
    roles,
    language,
    timezone,
    units,
    isModerator: isModerator(context, row.email),
    termsAcceptedAt: row.termsAcceptedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}
