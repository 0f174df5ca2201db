import { sql, type SelectQueryBuilder } from 'kysely';
import type { Position } from '../core/paging';

export interface Paging {
  after?: Position;
  limit: number;
}

type Refinement = <Tables, From extends keyof Tables, Result>(
  query: SelectQueryBuilder<Tables, From, Result>,
) => SelectQueryBuilder<Tables, From, Result>;

/** For `$call`: one page of a list that is ordered by a time, then by id. */
export function pagedBy(
  timeColumn: string,
  idColumn: string,
  direction: 'asc' | 'desc',
  { after, limit }: Paging,
): Refinement {
  const [time, id] = [sql.ref(timeColumn), sql.ref(idColumn)];
  const beyond = direction === 'asc' ? '>' : '<';

  return (query) => {
    const rest = after ? query.where(sql`(${time}, ${id})`, beyond, sql`(${after.at}, ${after.id})`) : query;
    return rest.orderBy(time, direction).orderBy(id, direction).limit(limit);
  };
}
