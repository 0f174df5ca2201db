import { sql } from 'kysely';

/** Comments and replies, for a query on `videos`. */
export const commentCount = sql<number>`(select count(*)::int from comments where comments.video_id = videos.id)`;
