const CELLS_PER_DEGREE = 2;
const COLUMNS = 360 * CELLS_PER_DEGREE;

/** Numbers the half-degree squares of the map, row by row. */
export function cellOf({ lat, lng }: { lat: number; lng: number }): number {
  const row = Math.floor((lat + 90) * CELLS_PER_DEGREE);
  const column = Math.floor((lng + 180) * CELLS_PER_DEGREE) % COLUMNS;
  return row * COLUMNS + column;
}
