import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { Row } from '../../core/tables';
import { anyOf } from '../anyOf';

export interface NewPlace extends Row<'places'> {
  cityNames: string[];
  otherSpellings: string[];
}

export async function hasPlaces(db: Database): Promise<boolean> {
  return (await db.selectFrom('places').select('id').limit(1).executeTakeFirst()) !== undefined;
}

/** The rows travel as one JSON value, which is far quicker than a parameter for each field. */
export async function insertPlaces(db: Database, places: NewPlace[]): Promise<void> {
  await sql`
    with given as (
      select * from json_to_recordset(${JSON.stringify(places)}) as place(
        id text, name text, region text, country text, postcode text, lat float8, lng float8,
        timezone text, population integer, "cityNames" text[], "otherSpellings" text[]
      )
    ), added as (
      insert into places (id, name, region, country, postcode, lat, lng, timezone, population)
      select id, name, region, country, postcode, lat, lng, timezone, population from given
    )
    insert into place_spellings (spelling, place_id, is_city_name)
    select unnest("cityNames"), id, true from given
    union all
    select unnest("otherSpellings"), id, false from given
  `.execute(db);
}

export async function deletePostcodesOf(db: Database, countries: string[]): Promise<void> {
  await db
    .with('gone', (query) =>
      query
        .deleteFrom('places')
        .where('country', '=', anyOf(countries))
        .where('postcode', 'is not', null)
        .returning('id'),
    )
    .deleteFrom('placeSpellings')
    .where('placeId', 'in', (eb) => eb.selectFrom('gone').select('id'))
    .execute();
}

/** Until it has statistics, PostgreSQL plans as if the tables were still empty. */
export async function analyzePlaces(db: Database): Promise<void> {
  await sql`analyze places (id, country), place_spellings (spelling)`.execute(db);
}
