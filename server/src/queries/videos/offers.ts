import { sql, type RawBuilder } from 'kysely';

/**
 * For a query that has `videos` and their `linked` sessions in it: the session that the Book button leads to.
 * `coalesce` stops at its first find, so a video whose own session is open costs no search.
 */
export function offeredSessionId(now: Date): RawBuilder<string | null> {
  const isOpen = (name: string): RawBuilder<boolean> => {
    const session = sql.table(name);
    return sql`${session}.status = 'scheduled' and ${session}.is_public and ${session}.starts_at > ${now}`;
  };
  const nextWhere = (condition: RawBuilder<boolean>): RawBuilder<string> => sql`(
    select next.id from sessions as next where ${condition} and ${isOpen('next')} order by next.starts_at limit 1
  )`;
  const hasStyle = sql`next.style_id = any(videos.style_ids)`;

  return sql`coalesce(
    case when ${isOpen('linked')} then linked.id end,
    ${nextWhere(sql`next.repeat_rule_id = linked.repeat_rule_id`)},
    case when videos.studio_id is null
      then ${nextWhere(sql`next.teacher_id = videos.creator_id and ${hasStyle}`)}
      else ${nextWhere(sql`next.studio_id = videos.studio_id and ${hasStyle}`)}
    end
  )`;
}
