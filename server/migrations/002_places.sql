-- Towns, and postcodes.
create table places (
  id text collate "C" primary key,
  name text not null,
  region text,
  country text not null,
  postcode text,
  lat double precision not null,
  lng double precision not null,
  -- Null for a postcode, which takes the zone of the nearest town.
  timezone text,
  population integer not null
);
create index on places using spgist (point(lng, lat)) where timezone is not null;

-- Each way to type a place. It has no foreign key, whose checks would slow the first start.
create table place_spellings (
  spelling text collate "C" not null,
  place_id text collate "C" not null,
  -- False for an alias, a village and a postcode.
  is_city_name boolean not null
);
create index on place_spellings (spelling);
