const CELLS_PER_DEGREE = 2;
const COLUMNS = 360 * CELLS_PER_DEGREE;
// A little under the true 111.19, so that rounding never cuts the edge off a circle.
const KM_PER_DEGREE = 111;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Point {
  lat: number;
  lng: number;
}

export interface Circle extends Point {
  radiusKm: number;
}

const rowOf = (lat: number): number => Math.floor((lat + 90) * CELLS_PER_DEGREE);
const columnOf = (lng: number): number => Math.floor((lng + 180) * CELLS_PER_DEGREE);

/** Columns go on across the date line. */
const cellAt = (row: number, column: number): number => row * COLUMNS + ((column + COLUMNS) % COLUMNS);

const range = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** Numbers the half-degree squares of the map, row by row. */
export function cellOf({ lat, lng }: Point): number {
  return cellAt(rowOf(lat), columnOf(lng));
}

export function latitudesOf({ lat, radiusKm }: Circle): { south: number; north: number } {
  const reach = radiusKm / KM_PER_DEGREE;
  return { south: Math.max(-90, lat - reach), north: Math.min(90, lat + reach) };
}

function columnsOf({ lat, lng, radiusKm }: Circle): number[] {
  const sine = Math.sin((radiusKm / KM_PER_DEGREE) * RADIANS_PER_DEGREE) / Math.cos(lat * RADIANS_PER_DEGREE);
  const holdsPole = sine >= 1;
  if (holdsPole) return range(0, COLUMNS - 1);

  const reach = Math.asin(sine) / RADIANS_PER_DEGREE;
  return range(columnOf(lng - reach), columnOf(lng + reach));
}

/** The squares that cover a circle. */
export function cellsAround(circle: Circle): number[] {
  const { south, north } = latitudesOf(circle);
  const columns = columnsOf(circle);
  return range(rowOf(south), rowOf(north)).flatMap((row) => columns.map((column) => cellAt(row, column)));
}
