import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { Row } from '../../core/tables';

export type PlaceRow = Omit<Row<'places'>, 'timezone' | 'population'> & { timezone: string };

export interface Area {
  countries: string[];
  regions: string[];
}

export interface PlaceSearch {
  /** The start of a spelling. */
  prefix: string;
  within?: Area;
}

const SUGGESTIONS = 10;
// Enough to pick between the Cambridges, and too little to put Paris, Texas before Paris.
const HOME_COUNTRY_WEIGHT = 10;

/** Whole matches first, then cities by their own name, then by size. */
export async function matchPlaces(
  db: Database,
  { prefix, within }: PlaceSearch,
  homeCountry: string | undefined,
): Promise<PlaceRow[]> {
  // A letter or two begin tens of thousands of spellings, of which only cities could come out on top.
  const isVague = /^[a-z]{1,2}$/.test(prefix);

  const { rows } = await sql<PlaceRow>`
    with matches as (
      select place_id, max(2 * (spelling = ${prefix})::int + is_city_name::int) as closeness
      from place_spellings
      where spelling >= ${prefix} and spelling < ${`${prefix}\u{10FFFF}`}
        ${isVague ? sql`and (is_city_name or spelling = ${prefix})` : sql``}
      group by place_id
    ), best as (
      select places.*, closeness,
        (population + 1) * case when country = ${homeCountry ?? ''} then ${sql.lit(HOME_COUNTRY_WEIGHT)} else 1 end as weight
      from matches join places on places.id = matches.place_id
      ${within ? sql`where country = any(${within.countries}) or region = any(${within.regions})` : sql``}
      order by closeness desc, weight desc, id
      limit ${sql.lit(SUGGESTIONS)}
    )
    select id, name, region, country, postcode, lat, lng, coalesce(timezone, (
      select town.timezone from places as town
      where town.timezone is not null and town.country = best.country
      order by point(town.lng, town.lat) <-> point(best.lng, best.lat)
      limit 1
    ), 'UTC') as timezone
    from best
    order by closeness desc, weight desc, id
  `.execute(db);
  return rows;
}
