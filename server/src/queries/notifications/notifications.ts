import type { Database } from '../../core/database';
import type { NewRow, Row } from '../../core/tables';

export function insertNotifications(db: Database, rows: NewRow<'notifications'>[]): Promise<Row<'notifications'>[]> {
  return db.insertInto('notifications').values(rows).returningAll().execute();
}
